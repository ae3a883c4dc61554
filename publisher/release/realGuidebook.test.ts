import { realDataPath, testWithRealData } from '@testing/realData';
import { scratchFolders } from '@testing/scratchFolders';
import { readGuidebook } from '../guidebook/readGuidebook';
import { openGround } from '../terrain/openGround';
import { terrainFactsOf, wholeTour } from '../tours/wholeTour';
import { publishEdition } from './publishEdition';

const newFolder = scratchFolders();

testWithRealData(
  'Davos has steep ground for 28 tours, and a corrected text costs little',
  async () => {
    const { guidebook } = await readGuidebook(realDataPath('davos'));
    const ground = await openGround(guidebook.terrain.models);
    const facts = guidebook.tours.map((tour) => terrainFactsOf(tour, ground));
    const knowsSome = ({ profile }) =>
      [profile.ascent, profile.descent].some(({ slopesDeg }) => slopesDeg.some(Number.isFinite));
    expect(facts.filter(({ steepGround }) => steepGround)).toHaveLength(28);
    expect(facts.filter((tour) => !tour.steepGround && knowsSome(tour))).toHaveLength(32);
    expect(facts.map(({ profile }) => profile.ascent.altitudesM.at(-1))).toEqual(
      guidebook.tours.map(({ summitAltitudeM }) => summitAltitudeM),
    );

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
