import type { Tour } from '@core/content/tour';
import { pointOf, type GeoPoint, type Line } from '@core/geo/coordinates';
import { measured, pointAlong } from '@core/geo/measuredLine';
import { SCENE_INK } from '@core/map/scene/ink';
import { toMercator, type PlanePoint } from '@core/geo/mercator';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

const LINE_SAMPLES = 200;
/** Summed over the three channels. Allows for smoothed edges. */
const COLOUR_TOLERANCE = 60;

/** What the screen shows now. */
async function screenPixels(page: Page) {
  const picture = sharp(await page.screenshot({ scale: 'css' })).removeAlpha();
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });

  function coloursAround({ x, y }: PlanePoint, reach: number): Buffer[] {
    const steps = Array.from({ length: 2 * reach + 1 }, (_, at) => at - reach);
    return steps.flatMap((down) =>
      steps.map((across) => {
        const at = (Math.floor(y + down) * info.width + Math.floor(x + across)) * 3;
        return data.subarray(at, at + 3);
      }),
    );
  }

  function shows(hex: string, point: PlanePoint, reach: number): boolean {
    const wanted = Buffer.from(hex.slice(1), 'hex');
    const distanceOf = (colour: Buffer) =>
      colour.reduce((sum, value, at) => sum + Math.abs(value - wanted[at]!), 0);
    return coloursAround(point, reach).some((colour) => distanceOf(colour) < COLOUR_TOLERANCE);
  }

  return { coloursAround, shows };
}

/** Where places are on the screen, worked out from the tour's two pins. */
async function projectionOf(page: Page, { parking, ascentLine }: Tour) {
  const boxOf = async (name: string) => (await page.getByRole('img', { name }).boundingBox())!;
  const [sign, disc] = [await boxOf(`Parking: ${parking.name}`), await boxOf('End of the ascent')];
  const origin = { x: sign.x + sign.width / 2, y: sign.y };
  const [from, to] = [toMercator(parking), toMercator(pointOf(ascentLine.at(-1)!))];
  const scale =
    Math.hypot(disc.x + disc.width / 2 - origin.x, disc.y + disc.height / 2 - origin.y) /
    Math.hypot(to.x - from.x, to.y - from.y);
  return (point: GeoPoint): PlanePoint => {
    const { x, y } = toMercator(point);
    return { x: origin.x + (x - from.x) * scale, y: origin.y + (y - from.y) * scale };
  };
}

/**
 * Waits until the pixels show a solid ascent, a dashed descent and the dot, each in its place.
 * For the light map only: the dark one's shadows have the colour of the dashes.
 */
export async function expectDrawn(page: Page, tour: Tour, position: GeoPoint): Promise<void> {
  await expect(async () => {
    const project = await projectionOf(page, tour);
    const { shows } = await screenPixels(page);
    function inkAlong(line: Line, hex: string, reach: number): boolean[] {
      const path = measured(line);
      return Array.from({ length: LINE_SAMPLES }, (_, at) =>
        shows(hex, project(pointAlong(path, (path.lengthM * at) / LINE_SAMPLES)), reach),
      );
    }

    const ascent = inkAlong(tour.ascentLine, SCENE_INK.ascent, 2);
    const descent = inkAlong(tour.descentLine, SCENE_INK.descent, 1);
    const dashes = descent.filter((inked, at) => inked && !descent[at - 1]);
    // Pins and names lie over a part of each line.
    expect(ascent.filter(Boolean).length, 'ascent').toBeGreaterThan(LINE_SAMPLES * 0.7);
    expect(dashes.length, 'dashes of the descent').toBeGreaterThan(12);
    expect(shows(SCENE_INK.position, project(position), 2), 'dot').toBe(true);
  }).toPass({ timeout: 60_000 });
}

/** Waits until the middle of the screen shows relief. Blank ground is nearly all one colour. */
export async function expectTerrain(page: Page): Promise<void> {
  const { width, height } = page.viewportSize()!;
  async function commonestShare(): Promise<number> {
    const colours = (await screenPixels(page)).coloursAround({ x: width / 2, y: height / 2 }, 100);
    const counts = new Map<string, number>();
    for (const colour of colours) counts.set(colour.join(), (counts.get(colour.join()) ?? 0) + 1);
    return Math.max(...counts.values()) / colours.length;
  }
  await expect.poll(commonestShare).toBeLessThan(0.7);
}
