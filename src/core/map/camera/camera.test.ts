import { greatCircleM, movedBy } from '../../geo/sphere';
import { centredOn, filling, framing, pointAtOffset, scaleRule, screenOffset } from './camera';
import { cameraRig } from './cameraRig';

const HUT = { lat: 46.8, lon: 9.83 };
const VALLEY = { west: 9.8, south: 46.75, east: 9.85, north: 46.85 };
const phone = { width: 400, height: 800, covered: { top: 100, right: 80, bottom: 300, left: 20 } };
const near = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

describe('framing', () => {
  test('fills the part of the map that no control covers', () => {
    const camera = framing(VALLEY)(phone);
    const northWest = screenOffset(camera, { lat: VALLEY.north, lon: VALLEY.west });
    const southEast = screenOffset(camera, { lat: VALLEY.south, lon: VALLEY.east });
    expect(northWest.y).toBeCloseTo(-300);
    expect(southEast.y).toBeCloseTo(100);
    expect((northWest.x + southEast.x) / 2).toBeCloseTo(-30);
  });

  test('copes with a single point, and with controls that cover everything', () => {
    const point = { west: HUT.lon, east: HUT.lon, south: HUT.lat, north: HUT.lat };
    expect(framing(point)(phone).zoom).toBe(14.5);
    expect(framing(VALLEY)({ ...phone, height: 300 }).zoom).toBeGreaterThan(7);
  });
});

test('an area that fills the map leaves no margin', () => {
  const { x, y } = screenOffset(filling(VALLEY)(phone), { lat: VALLEY.south, lon: VALLEY.east });
  expect(x).toBeCloseTo(200);
  expect(y).toBeGreaterThan(400);
});

test('with east up, a point to the north is drawn to the left', () => {
  const { x, y } = screenOffset({ centre: HUT, zoom: 13, bearingDeg: 90 }, movedBy(HUT, 0, 500));
  expect(x).toBeLessThan(-50);
  expect(y).toBeCloseTo(0);
});

test.each([7, 9.4, 12, 13.7, 16])('the scale bar is as long as it says at zoom %s', (zoom) => {
  const camera = { centre: HUT, zoom, bearingDeg: 0 };
  const { metres, widthDp } = scaleRule(camera, 96);
  expect(String(metres)).toMatch(/^[125]0+$/);
  expect(widthDp).toBeLessThanOrEqual(96);
  const groundM = greatCircleM(HUT, pointAtOffset(camera, { x: widthDp, y: 0 }));
  expect(Math.abs(groundM / metres - 1)).toBeLessThan(0.015);
});

describe('the camera rig', () => {
  function framedRig() {
    const rig = cameraRig();
    rig.aimAt(framing(VALLEY));
    rig.resize(phone);
    return rig;
  }

  test('holds its aim while a panel opens, but not once the user has moved the map', () => {
    const rig = framedRig();
    const lower = { ...phone, covered: { ...phone.covered, bottom: 400 } };
    rig.resize(lower);
    expect(rig.current()).toEqual(framing(VALLEY)(lower));
    rig.grab();
    rig.resize(phone);
    expect(rig.current()).toEqual(framing(VALLEY)(lower));
  });

  test('hands the next view the camera that the last one had', () => {
    const rig = framedRig();
    const panned = { centre: HUT, zoom: 12.3, bearingDeg: 40 };
    const detach = rig.attach(() => {});
    rig.grab();
    rig.report(panned);
    detach();
    rig.report({ centre: { lat: 0, lon: 0 }, zoom: 0, bearingDeg: 0 });
    const glide = jest.fn();
    rig.attach(glide);
    expect(glide).toHaveBeenCalledWith(panned, 0);
  });

  test('adds up quick taps on zoom, stops at the limit, and jumps under reduced motion', () => {
    const rig = framedRig();
    const { zoom } = rig.current();
    const glide = jest.fn();
    rig.attach(glide);
    rig.zoomBy(1);
    rig.zoomBy(1);
    expect(glide.mock.lastCall).toMatchObject([{ zoom: zoom + 2 }, 450]);
    rig.reduceMotion(true);
    rig.zoomBy(20);
    expect(glide.mock.lastCall).toMatchObject([{ zoom: 16 }, 0]);
  });

  test('zooms and turns around what the user sees above the panel', () => {
    const rig = framedRig();
    rig.aimAt((viewport, camera) => centredOn(HUT)(viewport, { ...camera, bearingDeg: 70 }));
    rig.zoomBy(2);
    rig.faceNorth();
    expect(rig.current().bearingDeg).toBe(0);
    expect(screenOffset(rig.current(), HUT)).toEqual(near(0, -100));
  });

  test("follows the position at the user's zoom, until the user takes hold of the map", () => {
    const rig = framedRig();
    const further = movedBy(HUT, 300, 0);
    rig.follow();
    expect(rig.isFollowing()).toBe(false);
    rig.track(HUT);
    rig.zoomBy(-2);
    rig.track(further);
    expect(rig.isFollowing()).toBe(true);
    expect(rig.current().zoom).toBe(11.5);

    rig.grab();
    rig.track(HUT);
    expect(rig.isFollowing()).toBe(false);
    expect(screenOffset(rig.current(), further)).toEqual(near(0, -100));
  });

  test('closes in on a position that was known before the map had a size', () => {
    const rig = cameraRig();
    rig.follow();
    rig.track(HUT);
    rig.track(HUT);
    rig.resize(phone);
    expect(rig.current().zoom).toBe(13.5);
  });

  test('stays on the tour until the position enters the region', () => {
    const rig = framedRig();
    rig.follow(VALLEY);
    rig.track({ lat: 48.1, lon: 11.6 });
    expect(rig.current()).toEqual(framing(VALLEY)(phone));
    rig.track(HUT);
    expect(rig.isFollowing()).toBe(true);
  });
});
