import type { Parking } from '@core/content/tour';
import type { Bounds } from '@core/geo/coordinates';
import { latitudeFrom, longitudeFrom } from './cells/degrees';
import { oneLineFrom } from './cells/text';
import { PARKINGS_LAYOUT, type RowOf } from './layouts';
import { requireInRegion } from './regionBounds';
import { isWhole } from './reporter';
import { readTable, type TableSource } from './table/readTable';
import { Register } from './table/register';

const THE_PARKING = { de: 'Der Parkplatz', en: 'The parking' };

export async function readParkings(
  source: TableSource,
  bounds: Bounds,
): Promise<Register<Parking>> {
  const rows = await readTable(PARKINGS_LAYOUT, source);
  const parkings = new Register<Parking>(rows !== undefined, (id) => ({
    de: `Den Parkplatz „${id}“ gibt es in der Tabelle „parkings“ nicht.`,
    en: `Unknown parking: "${id}" is not in the parkings table.`,
  }));
  for (const row of rows ?? []) {
    const id = row.required('id', (text) => parkings.claim(text, row.number));
    parkings.keep(parkingOf(row, id, bounds));
  }
  return parkings;
}

function parkingOf(
  row: RowOf<typeof PARKINGS_LAYOUT>,
  id: string | undefined,
  bounds: Bounds,
): Parking | undefined {
  const name = row.required('name', oneLineFrom);
  const point = { lat: row.required('lat', latitudeFrom), lon: row.required('lon', longitudeFrom) };
  const inRegion =
    isWhole(point) && row.at('lat').attempt(() => requireInRegion(point, bounds, THE_PARKING));
  const parking = { id, name, ...point, notes: row.texts('notes', null) };
  return inRegion && isWhole(parking) ? parking : undefined;
}
