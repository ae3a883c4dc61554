import proj4 from 'proj4';

const SWISS =
  '+proj=somerc +lat_0=46.9524055555556 +lon_0=7.43958333333333 +k_0=1 ' +
  '+ellps=bessel +towgs84=674.374,15.056,405.346';
const MGI = '+ellps=bessel +towgs84=577.326,90.129,463.919,5.137,1.474,5.297,2.4232';
const ETRS89 = '+ellps=GRS80';
const AUSTRIA_LAMBERT =
  '+proj=lcc +lat_0=47.5 +lon_0=13.3333333333333 +lat_1=49 +lat_2=46 +x_0=400000 +y_0=400000';

/** Austria's three Gauss-Krüger strips (M28, M31, M34) have consecutive codes in each variant. */
function austrianStrips(firstCode: number, falseEastings: number[], falseNorthing: number) {
  return Object.fromEntries(
    falseEastings.map((falseEasting, strip) => [
      firstCode + strip,
      `+proj=tmerc +lon_0=${31 / 3 + 3 * strip} +x_0=${falseEasting} +y_0=${falseNorthing} ${MGI}`,
    ]),
  );
}

function europeanUtm(firstCode: number, zones: number[]) {
  return Object.fromEntries(
    zones.map((zone, at) => [firstCode + at, `+proj=utm +zone=${zone} ${ETRS89}`]),
  );
}

/** By EPSG code. proj4 itself knows WGS84, its UTM zones and Web Mercator. */
const ALPINE_GRIDS: Record<number, string> = {
  2056: `${SWISS} +x_0=2600000 +y_0=1200000`,
  21781: `${SWISS} +x_0=600000 +y_0=200000`,
  31287: `${AUSTRIA_LAMBERT} ${MGI}`,
  3416: `${AUSTRIA_LAMBERT} ${ETRS89}`,
  ...austrianStrips(31251, [0, 0, 0], -5_000_000),
  ...austrianStrips(31254, [0, 0, 0], -5_000_000),
  ...austrianStrips(31257, [150_000, 450_000, 750_000], -5_000_000),
  ...austrianStrips(31281, [0, 0, 0], 0),
  ...austrianStrips(31284, [150_000, 450_000, 750_000], 0),
  ...europeanUtm(25830, [30, 31, 32, 33, 34, 35]),
  ...europeanUtm(3043, [31, 32, 33]),
  ...europeanUtm(6707, [32, 33]),
  ...europeanUtm(7791, [32, 33]),
  4258: `+proj=longlat ${ETRS89}`,
  3035: `+proj=laea +lat_0=52 +lon_0=10 +x_0=4321000 +y_0=3210000 ${ETRS89}`,
  2154: `+proj=lcc +lat_0=46.5 +lon_0=3 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000 ${ETRS89}`,
  3794: `+proj=tmerc +lon_0=15 +k=0.9999 +x_0=500000 +y_0=-5000000 ${ETRS89}`,
};

/** `forward` takes [lon, lat] to the grid's [east, north]; `inverse` goes back. */
export interface Grid {
  forward(position: [number, number]): [number, number];
  inverse(position: [number, number]): [number, number];
}

/** Null for a grid that the tool does not know. */
export function gridOf(epsgCode: number): Grid | null {
  const builtIn = `EPSG:${epsgCode}`;
  const definition = proj4.defs(builtIn) ? builtIn : ALPINE_GRIDS[epsgCode];
  return definition ? proj4('EPSG:4326', definition) : null;
}
