import { withinMs } from './deadline';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('work that finishes gives its result and leaves no timer', async () => {
  await expect(withinMs(1000, async () => 7)).resolves.toBe(7);
  expect(jest.getTimerCount()).toBe(0);
});

test('work that hangs is rejected and told to stop', async () => {
  let signal;
  const result = withinMs(1000, (given) => new Promise(() => (signal = given)));
  jest.advanceTimersByTime(1000);
  await expect(result).rejects.toThrow('No answer');
  expect(signal.aborted).toBe(true);
});
