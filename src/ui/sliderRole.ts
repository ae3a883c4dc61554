import type { AccessibilityActionEvent } from 'react-native';

interface Slider {
  label: string;
  min: number;
  max: number;
  now: number;
  /** The value in words. */
  text: string;
  onStep(by: 1 | -1): void;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Props that let a screen reader or the arrow keys move what a finger drags. */
export const sliderRole = ({ label, min, max, now, text, onStep }: Slider) =>
  ({
    accessible: true,
    // iOS gives the role "slider" no trait, so VoiceOver could not move it.
    accessibilityRole: 'adjustable',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': now,
    'aria-valuetext': text,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    onKeyDown({ nativeEvent }: { nativeEvent: { key: string } }) {
      if (nativeEvent.key === 'ArrowRight') onStep(1);
      if (nativeEvent.key === 'ArrowLeft') onStep(-1);
    },
  }) as const;
