import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The system's setting for reduced motion. */
export function useLessMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((on) => on && setReduced(on));
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => listener.remove();
  }, []);
  return reduced;
}
