import { filling, screenOffset } from './camera';
import { overviewOf } from './overview';

const REGION = { west: 9.55, south: 46.58, east: 10.2, north: 47.08 };
const BUTTONS = { leftDp: 112, rightDp: 280 };
const covered = { top: 128, right: 76, bottom: 88, left: 76 };
const phone = { width: 390, height: 780, covered };
const smallPhone = { width: 320, height: 504, covered };

const at = (lat, lon) => ({ lat, lon });
const alongAValley = [at(46.8, 9.57), at(46.9, 9.9), at(46.85, 10.18)];
const inEveryCorner = [at(46.6, 9.56), at(47.07, 9.56), at(47.07, 10.19), at(46.6, 10.19)];

function drawnAt(starts, viewport) {
  const camera = overviewOf(REGION, starts, BUTTONS)(viewport);
  return starts.map((start) => {
    const { x, y } = screenOffset(camera, start);
    return { x: Math.round(viewport.width / 2 + x), y: Math.round(viewport.height / 2 + y) };
  });
}

describe.each([phone, smallPhone])('at $width × $height', (viewport) => {
  test.each([
    ['along a valley', alongAValley],
    ['in every corner', inEveryCorner],
  ])('starts %s are all in sight and under no button', (_, starts) => {
    const { width, height } = viewport;
    const hidden = drawnAt(starts, viewport).filter(
      ({ x, y }) =>
        Math.min(x, width - x) < 20 ||
        y < covered.top ||
        y > height - covered.bottom ||
        (x < covered.left && y < covered.top + BUTTONS.leftDp) ||
        (x > width - covered.right && y < covered.top + BUTTONS.rightDp),
    );
    expect(hidden).toEqual([]);
  });
});

test('the width below the buttons is used', () => {
  const [west, , east] = drawnAt(alongAValley, phone);
  expect(east.x - west.x).toBeGreaterThan(330);
});

test.each([[[]], [[at(46.8, 9.9)]]])(
  'the region fills the map where that hides no start',
  (starts) => {
    expect(overviewOf(REGION, starts, BUTTONS)(phone).zoom).toBe(filling(REGION)(phone).zoom);
  },
);
