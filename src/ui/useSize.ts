import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The size of the view that is given `onLayout`. Null until it has been laid out. */
export function useSize() {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another reports no size; it will come back at the one it had.
    if (width > 0) setSize({ width, height });
  }, []);
  return [size, onLayout] as const;
}
