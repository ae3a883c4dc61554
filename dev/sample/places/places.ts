import { chanceFor, type Chance } from '../chance';
import type { Lake } from '../land/lakes';
import type { Massif } from '../land/massif';
import { closestTo, edgeGapM, isWithin, spacedOut, type Spot } from '../plane';
import { findPasses, findSummits, summitShape } from './crests';
import {
  HAMLET_NAMES,
  inventStems,
  nameAfter,
  VALLEY_NAMES,
  VILLAGE_NAMES,
  type PlaceName,
} from './names';
import { layRoads, villageLanes } from './roads';

const SETTLEMENT_SPACING_M = 2300;
const PASTURE_BAND = { fromM: 1750, toM: 2020, spacingM: 1500 };
const HUT_BAND = { fromM: 2080, toM: 2350, spacingM: 4200 };

export type NamedSpot = Spot & PlaceName;

/** A village or hamlet. Each has a car park. */
export interface Settlement extends Spot {
  name: string;
  kind: 'village' | 'hamlet';
  valley: string;
  parking: Spot;
  isRoadEnd: boolean;
}

export interface Places {
  summits: NamedSpot[];
  passes: NamedSpot[];
  pastures: NamedSpot[];
  huts: NamedSpot[];
  lakes: (Lake & PlaceName)[];
  settlements: Settlement[];
  /** The through road first. */
  roads: Spot[][];
  lanes: Spot[][];
}

/** Finds and names the massif's landmarks. As in life, neighbours are named after each other. */
export function settleMassif(massif: Massif): Places {
  const chance = chanceFor('places');
  const stems = inventStems(chance);
  const summits = findSummits(massif).map((spot) => ({
    ...spot,
    ...nameAfter(stems.shift()!, summitShape(spot, massif), chance),
  }));
  const afterSummits = <T extends Spot>(spots: T[], kind: Parameters<typeof nameAfter>[1]) => {
    const unused = new Set(summits);
    return spots.map((spot) => {
      const godparent = closestTo(spot, [...unused]);
      unused.delete(godparent);
      return { ...spot, ...nameAfter(godparent.stem, kind, chance) };
    });
  };

  const roads = layRoads(massif.troughs);
  const settlements = settleRoads(roads);
  const huts = sitesIn(HUT_BAND, massif, [], chance);
  const pastures = sitesIn(PASTURE_BAND, massif, [...huts, ...settlements], chance);
  const through = roads[0]!;
  return {
    summits,
    passes: afterSummits(findPasses(massif, summits), 'pass'),
    pastures: afterSummits(pastures, 'pasture'),
    huts: afterSummits(huts, 'hut'),
    lakes: afterSummits(massif.lakes, 'lake'),
    settlements,
    roads,
    lanes: settlements
      .filter(({ kind }) => kind === 'village')
      .flatMap((village) =>
        villageLanes(through, through.indexOf(closestTo(village, through)), chance),
      ),
  };
}

function settleRoads(roads: Spot[][]): Settlement[] {
  const names = { village: [...VILLAGE_NAMES], hamlet: [...HAMLET_NAMES] };
  return roads.flatMap((road, at) => {
    const kind = at === 0 ? 'village' : 'hamlet';
    const plots = road.filter((spot) => edgeGapM(spot) > 1200 && !isWithin(1200, spot, [road[0]!]));
    return spacedOut(plots.reverse(), SETTLEMENT_SPACING_M).map((parking) => ({
      ...road[road.indexOf(parking) - 3]!,
      name: names[kind].pop()!,
      kind,
      valley: VALLEY_NAMES[at]!,
      parking,
      isRoadEnd: parking === road.at(-1),
    }));
  });
}

/** Gentle, dry building sites on the floors of the high valleys. */
function sitesIn(band: typeof HUT_BAND, massif: Massif, taken: Spot[], chance: Chance): Spot[] {
  const { overview, highValleys, lakes } = massif;
  const sites = highValleys
    .map(({ x, y }) => ({ x: x + 45, y: y - 45 }))
    .filter((site) => overview.on(site) > band.fromM && overview.on(site) < band.toM)
    .filter((site) => overview.slopeDeg(site) < 17 && edgeGapM(site) > 1500)
    .filter((site) => !isWithin(700, site, taken) && !isWithin(280, site, lakes));
  return spacedOut(chance.shuffled(sites), band.spacingM);
}
