import { noticesADetour, replayTours } from '@testing/trackerReplay';
import { expect, test } from './support/test';

for (const edition of ['sample', 'davos']) {
  test.describe(`every ${edition} tour`, () => {
    test.use({ edition });

    test('is followed up and down through noise and silences', ({ server }) => {
      const { fixes, distanceRight, legRight, falseOffLine } = replayTours(server.tours(), 30);
      expect(distanceRight / fixes).toBeGreaterThan(0.99);
      expect(legRight / fixes).toBeGreaterThan(0.99);
      expect(falseOffLine).toBe(0);
    });

    test('reports a position 150 m from both lines within three fixes', ({ server }) => {
      const unnoticed = server.tours().filter((tour) => !noticesADetour(tour));
      expect(unnoticed.map(({ id }) => id)).toEqual([]);
    });
  });
}
