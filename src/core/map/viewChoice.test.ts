import { googleWillDo, visitAfter } from './viewChoice';

describe("Google's view", () => {
  const wishes = { slopeShading: false, preferOfflineMap: false, onTheMove: false };
  const away = { inFront: false, signalFailed: true };

  test('is given up for the whole visit when the signal flickers, and tried at the next', () => {
    let visit = away;
    const shown = [
      [true, true],
      [true, false],
      [true, true],
      [false, true],
      [true, true],
    ].map(([inFront, online]) =>
      googleWillDo((visit = visitAfter(visit, inFront, online)), wishes),
    );
    expect(shown).toEqual([true, false, false, false, true]);
  });

  test.each(Object.keys(wishes))('gives way to %s', (wish) => {
    expect(googleWillDo(visitAfter(away, true, true), { ...wishes, [wish]: true })).toBe(false);
  });
});
