import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface Props {
  /** Where the finger is, from the left edge. */
  onScrub(x: number): void;
  onRelease?(): void;
  children: ReactNode;
}

const SIDEWAYS: [number, number] = [-6, 6];
const UP_OR_DOWN: [number, number] = [-14, 14];

/** Follows a tap or a sideways drag, and leaves a drag up or down to the scroll view around it. */
export function Scrubber({ onScrub, onRelease, children }: Props) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(SIDEWAYS)
    .failOffsetY(UP_OR_DOWN)
    .onStart(({ x }) => onScrub(x))
    .onUpdate(({ x }) => onScrub(x))
    .onEnd(() => onRelease?.());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(UP_OR_DOWN[1])
    .onStart(({ x }) => onScrub(x))
    .onEnd(() => onRelease?.());
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
