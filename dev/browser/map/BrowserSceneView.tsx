import type { SceneViewProps } from '@core/map/sceneView';
import { lazy, Suspense } from 'react';

const WebGlMap = lazy(() => import('./WebGlMap'));

/** The offline map in a browser. maplibre-gl is large, so it loads when a map is first drawn. */
export function BrowserSceneView(props: SceneViewProps) {
  return (
    <Suspense>
      <WebGlMap {...props} />
    </Suspense>
  );
}
