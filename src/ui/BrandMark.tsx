import { Path, Svg } from 'react-native-svg';
import { markPaths } from './brand';
import { useColours } from './look';

export function BrandMark({ size }: { size: number }) {
  const { primary, route } = useColours();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 4 100 100">
      <Path
        d={markPaths.peak}
        fill={primary}
        stroke={primary}
        strokeWidth={4}
        strokeLinejoin="round"
      />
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
