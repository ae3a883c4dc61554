import type { GroundKind } from '@core/tour/legProfile';
import { useColours } from '@ui/look';
import { useId } from 'react';
import { Defs, Path, Pattern } from 'react-native-svg';

/** Shapes within an SVG, filled by steepness. Unknown ground is hatched, as on the map. */
export function GroundPatches({ patches }: { patches: { ground: GroundKind; path: string }[] }) {
  const colours = useColours();
  const hatch = useId();
  const joined = new Map<GroundKind, string>();
  for (const { ground, path } of patches) joined.set(ground, (joined.get(ground) ?? '') + path);
  const plainFills = { unknown: `url(#${hatch})`, belowSteep: colours.well };
  return (
    <>
      <Defs>
        <Pattern id={hatch} width={6} height={6} patternUnits="userSpaceOnUse">
          <Path d="M-1 1l2-2M0 6l6-6M5 7l2-2" stroke={colours.outline} />
        </Pattern>
      </Defs>
      {[...joined].map(([ground, path]) => {
        const fill = typeof ground === 'string' ? plainFills[ground] : ground.colour;
        return <Path key={fill} d={path} fill={fill} />;
      })}
    </>
  );
}
