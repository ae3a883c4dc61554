import { lonLat } from '@core/geo/coordinates';
import { libreCamera } from '@core/map/scene/overlays';
import type { SceneViewProps } from '@core/map/scene/sceneView';
import { PinFace, type PinProps } from '@lib/map/PinFace';
import { Marker, type Map as GlMap } from 'maplibre-gl';
import { memo, useEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { drawScene, openMap } from './openMap';

export default function WebGlMap({ scene, camera, label, typeface, still, onTap }: SceneViewProps) {
  const { base, strokes, pins, position } = scene;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<GlMap | null>(null);

  useEffect(() => {
    const opened = openMap(container.current!, { camera, still });
    void opened.then(setMap);
    return () => void opened.then((unwanted) => unwanted.remove());
  }, [camera, still]);

  useEffect(() => {
    if (!map) return;
    return camera.attach((goal, duration) => map.easeTo({ ...libreCamera(goal), duration }));
  }, [map, camera]);

  useEffect(() => {
    map?.getCanvas().setAttribute('aria-label', label);
    return map?.on('click', ({ lngLat }) => onTap?.({ lat: lngLat.lat, lon: lngLat.lng }))
      .unsubscribe;
  }, [map, label, onTap]);

  useEffect(() => {
    if (map) drawScene(map, { base, strokes, position });
  }, [map, base, strokes, position]);

  return (
    <div
      ref={container}
      style={{ position: 'absolute', inset: 0, overflow: 'hidden', touchAction: 'none', zIndex: 0 }}
    >
      {map &&
        (position ? [...pins, position.dot] : pins).map((pin) => (
          <PinMarker key={pin.key} map={map} pin={pin} typeface={typeface} onTap={onTap} />
        ))}
    </div>
  );
}

const PinMarker = memo(function PinMarker({ map, ...face }: PinProps & { map: GlMap }) {
  const { pin, onTap } = face;
  const [marker] = useState(() => {
    const element = document.createElement('div');
    element.style.cssText = `position: absolute; top: 0; left: 0; z-index: ${pin.rank}`;
    element.style.pointerEvents = pin.pressable ? 'auto' : 'none';
    return new Marker({ element, anchor: pin.anchor });
  });
  useEffect(() => void marker.setLngLat(lonLat(pin.point)), [marker, pin.point]);
  useEffect(() => {
    marker.addTo(map);
    // The face has its own role and name.
    for (const name of ['role', 'aria-label']) marker.getElement().removeAttribute(name);
    return () => void marker.remove();
  }, [marker, map]);

  // A pointer's click passes on to the map. A key has no position, so it is handled here.
  return createPortal(
    <div
      onKeyDown={(event) => {
        if (event.key !== 'Enter' && event.key !== ' ') return;
        event.preventDefault();
        onTap?.(pin.point);
      }}
    >
      <PinFace {...face} />
    </div>,
    marker.getElement(),
  );
});
