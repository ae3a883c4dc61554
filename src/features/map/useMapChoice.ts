import { geoPointSchema, type GeoPoint } from '@core/geo/coordinates';
import { useSetPreferences } from '@state/preferences';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

export interface MapChoice {
  tourId: string | null;
  spot: GeoPoint | null;
}

type MapLink = Partial<Record<'tour' | 'lat' | 'lon' | 'slope', string>>;

const USED_UP: MapLink = { tour: undefined, lat: undefined, lon: undefined, slope: undefined };

function choiceIn({ tour, lat, lon }: MapLink): MapChoice | null {
  const point = { lat: Number(lat || NaN), lon: Number(lon || NaN) };
  const spot = geoPointSchema.safeParse(point).data ?? null;
  return tour || spot ? { tourId: tour ?? null, spot } : null;
}

/**
 * What the map was last asked to show, by a tap or a link; null before either.
 * A link is used up on arrival, so that the same link moves the map again next time.
 */
export function useMapChoice() {
  const { tour, lat, lon, slope } = useLocalSearchParams<MapLink>();
  const navigation = useNavigation<{ setParams(link: MapLink): void }>();
  const setPreferences = useSetPreferences();
  const [choice, setChoice] = useState<MapChoice | null>(null);

  const link = [tour, lat, lon, slope].filter(Boolean).join();
  const [lastLink, setLastLink] = useState('');
  if (link !== lastLink) {
    setLastLink(link);
    setChoice(choiceIn({ tour, lat, lon }) ?? choice);
  }

  useEffect(() => {
    if (slope === '1') void setPreferences({ slopeShading: true });
    if (link) navigation.setParams(USED_UP);
  }, [link, slope, navigation, setPreferences]);

  return [choice, setChoice] as const;
}
