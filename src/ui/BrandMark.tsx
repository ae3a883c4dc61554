import { Path, Svg } from 'react-native-svg';
import { markPaths } from './brand';
import { useColours } from './look';
import type { ColourRole } from './tokens';

export function BrandMark({ size, ink = 'primary' }: { size: number; ink?: ColourRole }) {
  const { [ink]: peak, route } = useColours();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 4 100 100">
      <Path d={markPaths.peak} fill={peak} stroke={peak} strokeWidth={4} strokeLinejoin="round" />
      <Path
        d={markPaths.track}
        fill="none"
        stroke={route}
        strokeWidth={markPaths.trackWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
