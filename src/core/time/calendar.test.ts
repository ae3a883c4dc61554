import { dayAt, dayPlus } from './calendar';

test('half past midnight in Vienna is still the day before in New York', () => {
  const moment = Date.parse('2027-02-05T23:30:00Z');
  expect(dayAt(moment, 'Europe/Vienna')).toBe('2027-02-06');
  expect(dayAt(moment, 'America/New_York')).toBe('2027-02-05');
});

test('days are counted across New Year and the change of the clocks', () => {
  expect(dayPlus('2027-01-02', -3)).toBe('2026-12-30');
  expect(dayPlus('2027-03-27', 2)).toBe('2027-03-29');
});
