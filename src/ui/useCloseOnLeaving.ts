import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** A modal lies above all screens, so it would stay when a link or Back leaves its own. */
export function useCloseOnLeaving(open: boolean, onClose: () => void): void {
  const inFront = useIsFocused();
  useEffect(() => {
    if (open && !inFront) onClose();
  }, [open, inFront, onClose]);
}
