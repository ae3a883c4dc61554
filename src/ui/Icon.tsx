import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { useColours } from './look';
import type { ColourRole } from './tokens';

export type Glyph = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: Glyph;
  size?: number;
  colour?: ColourRole;
}

/** Hidden from screen readers: the words beside it, or the control's label, carry the meaning. */
export const Icon = memo(function Icon({ name, size = 22, colour = 'text' }: Props) {
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColours()[colour]} />
  );
});
