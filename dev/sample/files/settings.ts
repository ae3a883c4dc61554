import type { Raster } from '../land/raster';
import { SIDE_M, type Spot } from '../plane';
import type { Placement } from './placement';

export const GROUND_MODEL = { file: 'ground-10m.tif', resolutionM: 10, bareEarth: true };
export const BACKDROP_MODEL = { file: 'backdrop-40m.tif', resolutionM: 40, bareEarth: true };

/** The text of guidebook.json. */
export function settingsFile(centre: Spot, heights: Raster, place: Placement): string {
  const { lat: north, lon: west } = place({ x: 0, y: 0 });
  const { lat: south, lon: east } = place({ x: SIDE_M, y: SIDE_M });
  const settings = {
    name: { de: 'Tarnöller Alpen', en: 'Tarnöll Alps' },
    language: 'de',
    sample: true,
    centre: { ...place(centre), altitudeM: Math.round(heights.on(centre)) },
    bounds: { west, south, east, north },
    timeZone: 'Europe/Vienna',
    geoidOffsetM: 46,
    bulletinUrl: {
      de: 'https://lawinen.report/bulletin/latest',
      en: 'https://avalanche.report/bulletin/latest',
    },
    emergencyNumbers: [
      { number: '140', label: { de: 'Bergrettung', en: 'Mountain rescue' } },
      { number: '112', label: { de: 'Europäischer Notruf', en: 'European emergency number' } },
    ],
    elevationModels: [GROUND_MODEL, BACKDROP_MODEL],
    credits: ['Invented terrain, names and tours'],
  };
  return `${JSON.stringify(settings, null, 2)}\n`;
}
