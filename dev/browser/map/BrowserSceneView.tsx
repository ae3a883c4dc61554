import type { SceneViewProps } from '@core/map/scene/sceneView';
import { lazy, Suspense } from 'react';

const loadWebGlMap = () => import('./WebGlMap');
const WebGlMap = lazy(loadWebGlMap);

// A browser that has been taken offline cannot reach the bundler, so under it the code comes early.
if (__DEV__) requestIdleCallback(() => void loadWebGlMap().catch(() => {}));

/** The offline map in a browser. maplibre-gl is large, so it loads when a map is first drawn. */
export function BrowserSceneView(props: SceneViewProps) {
  return (
    <Suspense>
      <WebGlMap {...props} />
    </Suspense>
  );
}
