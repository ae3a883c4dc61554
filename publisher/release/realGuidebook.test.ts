import { realDataPath, testWithRealData } from '@testing/realData';
import { scratchFolders } from '@testing/scratchFolders';
import { readGuidebook } from '../guidebook/readGuidebook';
import { terrainFactsOf } from '../tours/terrainFacts';
import { shapeOf } from '../tours/tourShape';
import { wholeTour } from '../tours/wholeTour';
import { publishEdition } from './publishEdition';

const newFolder = scratchFolders();

testWithRealData(
  'Davos has steep ground for 28 tours, and a corrected text costs little',
  async () => {
    const { guidebook } = await readGuidebook(realDataPath('davos'));
    const ground = await guidebook.terrain.ground();
    const facts = guidebook.tours.map((tour) =>
      terrainFactsOf(shapeOf(tour, guidebook.landmarks), ground),
    );
    const knowsSome = ({ profile }) =>
      [profile.ascent, profile.descent].some(({ slopesDeg }) => slopesDeg.some(Number.isFinite));
    expect(facts.filter(({ steepGround }) => steepGround)).toHaveLength(28);
    expect(facts.filter((tour) => !tour.steepGround && knowsSome(tour))).toHaveLength(32);
    const belowSummitM = (id) => {
      const at = guidebook.tours.findIndex((tour) => tour.id === id);
      return guidebook.tours[at].summitAltitudeM - facts[at].profile.ascent.altitudesM.at(-1);
    };
    // The coarse model is too low at both, but the second line ends 121 m from its summit.
    expect(['sulzfluh', 'isentaellispitz-klosters-dorf'].map(belowSummitM)).toEqual([0, 65]);

    // An unchanged picture costs only its line in the index, so any bytes will do for one.
    const out = newFolder();
    const publish = (sources) => {
      const tours = sources.map((source, at) =>
        wholeTour(source, facts[at], { bytes: Buffer.from(source.id), extension: 'jpg' }),
      );
      return publishEdition({ ...guidebook, tours, map: null }, { out });
    };
    await publish(guidebook.tours);
    const { changes } = await publish(
      guidebook.tours.map((tour) =>
        tour.id === 'alpstein' ? { ...tour, descentText: { de: 'Links.' } } : tour,
      ),
    );
    const { manifest, free, pro } = changes.downloadBytes;
    expect(changes.revised).toMatchObject([{ id: 'alpstein' }]);
    expect(manifest).toBeLessThan(10_000);
    expect(manifest + free + pro).toBeLessThan(100_000);
  },
);
