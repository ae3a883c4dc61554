import { createContext, use, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** How far down its page the screen has reached so far. */
export const SeenDepthContext = createContext(0);

const HEAD_START = 100;

/** Whether scrolling has come near a section, which must be a direct part of the page. */
export function useCameNear() {
  const [y, setY] = useState(Infinity);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that is covered by another reports no size and no place.
    if (layout.width > 0) setY(layout.y);
  };
  return [use(SeenDepthContext) + HEAD_START >= y, onLayout] as const;
}
