import { metresFrom, movedBy } from '@core/geo/sphere';
import { chooseViewpoint } from './chooseViewpoint';
import { drawCoverMask } from './coverMask';
import { RAY_SPACING_PX, spreadFan } from './fan';
import { paintGround } from './paintGround';
import { paintView } from './paintView';
import { VIEW_HEIGHT, VIEW_WIDTH } from './sheet';
import { stretchesOf } from './stretches';
import { subjectOf } from './subject';
import { chooseSun, sunshineOn } from './sunlight';
import { surfaceOf } from './surface';
import { Viewpoint } from './viewpoint';

const top = { lat: 47, lon: 11 };
const lineOf = (corners) => corners.map((at) => Object.values(movedBy(top, ...at)));
const cone = (eastM, northM) => 3000 - 0.45 * Math.sqrt(eastM ** 2 + northM ** 2);
const FROM_SOUTH = [
  [0, -2500],
  [0, 0],
];

const subjectOn = (heightM, ascent = FROM_SOUTH, descent = [...ascent].reverse()) =>
  subjectOf({ ascentLine: lineOf(ascent), descentLine: lineOf(descent) }, (lat, lon) =>
    heightM(...metresFrom(top, { lat, lon })),
  );

const lookingNorth = ({ ascent }) =>
  new Viewpoint({ eastM: 0, northM: -6000, altitudeM: 3200 }, 0, ascent, ascent.at(-1));

async function sheetOf(subject, viewpoint) {
  const sun = chooseSun(subject, viewpoint);
  return paintGround(surfaceOf(spreadFan(subject, viewpoint), sun, await drawCoverMask({})));
}

const indexOf = ({ x, y }) => Math.floor(y) * VIEW_WIDTH + Math.floor(x);

describe('the viewpoint', () => {
  test.each([
    ['straight', FROM_SOUTH],
    [
      'dog-leg',
      [
        [-5000, 1500],
        [0, 1500],
        [0, 0],
      ],
    ],
    [
      'spiral',
      [
        [2000, 0],
        [0, -1500],
        [-1000, 0],
        [0, 500],
        [0, 0],
      ],
    ],
  ])('shows all of a %s line, with the summit clear of status bar and buttons', (_, ascent) => {
    const subject = subjectOn(cone, ascent);
    const viewpoint = chooseViewpoint(subject);
    const shares = subject.ascent
      .map((point) => viewpoint.pixelOf(point))
      .map(({ x, y }) => ({ x: x / VIEW_WIDTH, y: y / VIEW_HEIGHT }));
    expect(shares.filter(({ x, y }) => !(x > 0.05 && x < 0.95 && y > 0.2 && y < 0.9))).toEqual([]);
    expect(Math.abs(shares.at(-1).x - 0.5)).toBeLessThan(0.25);
  });

  test('moves round a mountain that stands before the line', async () => {
    const blocker = (eastM, northM) => 4200 - 2 * Math.sqrt(eastM ** 2 + (northM + 3900) ** 2);
    const subject = subjectOn((eastM, northM) =>
      Math.max(cone(eastM, northM), blocker(eastM, northM)),
    );
    const viewpoint = chooseViewpoint(subject);
    const line = subject.ascent.map((point) => viewpoint.pixelOf(point));
    expect(stretchesOf(line, await sheetOf(subject, viewpoint))).toMatchObject([
      { isHidden: false },
    ]);
  });

  test('keeps its distance from a high ridge across the valley', () => {
    const ridge = (northM) => 3100 - 0.7 * Math.abs(northM + 5200);
    const subject = subjectOn((eastM, northM) => Math.max(cone(eastM, northM), ridge(northM)));
    expect(spreadFan(subject, chooseViewpoint(subject)).depthsM[0]).toBeGreaterThan(1500);
  });

  test('sets the summit against the sky, although a plateau as high lies behind it', async () => {
    const subject = subjectOn((eastM, northM) => (northM > 3000 ? 3000 : cone(eastM, northM)));
    const viewpoint = chooseViewpoint(subject);
    const { x, y } = viewpoint.pixelOf(subject.ascent.at(-1));
    expect((await sheetOf(subject, viewpoint)).depthsM[indexOf({ x, y: y - 4 })]).toBe(Infinity);
  });
});

describe('the route', () => {
  test('is hidden where it dips behind nearer ground', async () => {
    const subject = subjectOn(
      (eastM, northM) => cone(eastM, northM) - Math.max(0, 400 - 2 * Math.abs(northM + 1200)),
    );
    const viewpoint = lookingNorth(subject);
    const line = subject.ascent.map((point) => viewpoint.pixelOf(point));
    const stretches = stretchesOf(line, await sheetOf(subject, viewpoint));
    expect(stretches.map(({ isHidden }) => isHidden)).toEqual([false, true, false]);
  });

  test('has no descent of its own where that only wanders beside the ascent', () => {
    expect(
      subjectOn(cone, FROM_SOUTH, [
        [0, 0],
        [40, -1200],
        [0, -2500],
      ]).descents,
    ).toEqual([]);
  });

  test('is solid on the way up and dashed on a separate way down', async () => {
    const subject = subjectOn(cone, FROM_SOUTH, [
      [0, 0],
      [900, -1200],
      [0, -2500],
    ]);
    const viewpoint = chooseViewpoint(subject);
    const rgba = Buffer.from(paintView(subject, await drawCoverMask({})));
    const orangeShare = (line) =>
      line.filter((point) => rgba.readUIntBE(indexOf(viewpoint.pixelOf(point)) * 4, 3) === 0xe8612c)
        .length / line.length;
    expect(orangeShare(subject.ascent.slice(10, -10))).toBe(1);
    expect(orangeShare(subject.descents[0])).toBeGreaterThan(0.4);
    expect(orangeShare(subject.descents[0])).toBeLessThan(0.75);
  });
});

test.each([-1, 1])(
  'a wall casts a shadow of the right length away from the sun (side %d)',
  (side) => {
    const subject = subjectOn((eastM) => (eastM * side > 300 ? 2300 : 2000));
    const viewpoint = lookingNorth(subject);
    const fan = spreadFan(subject, viewpoint);
    const sunshine = sunshineOn(fan, { right: 0.8 * side, ahead: -Math.sqrt(0.2), up: 0.4 });
    const sunshineAt = (fromWallM) => {
      const { x, depthM } = viewpoint.pixelOf({
        eastM: side * (300 - fromWallM),
        northM: -1000,
        altitudeM: 2000,
      });
      const step = fan.depthsM.findIndex((other) => other > depthM);
      return sunshine[Math.round(x / RAY_SPACING_PX) * fan.depthsM.length + step];
    };
    expect([-50, 50, 540, 640].map(sunshineAt)).toEqual([1, 0, 0, 1]);
  },
);
