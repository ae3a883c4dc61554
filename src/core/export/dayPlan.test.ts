import { planReadings, proposedPlan, steppedPlan } from './dayPlan';

const inWords = (plan) =>
  Object.values(planReadings(plan)).map((reading) => new Date(reading).toISOString().slice(5, 16));

test.each([
  ['the evening before', '2027-02-05T20:00+01:00', ['02-06T08:00', '02-06T14:30']],
  ['after midnight', '2027-02-06T00:30+01:00', ['02-06T08:00', '02-06T14:30']],
  ['at the car park', '2027-02-06T09:10+01:00', ['02-06T09:30', '02-06T16:00']],
  ['before the clocks change', '2027-03-27T21:00+01:00', ['03-28T08:00', '03-28T14:30']],
])("a plan made %s is proposed in the region's time", (_, now, expected) => {
  expect(inWords(proposedPlan(3.5, Date.parse(now), 'Europe/Vienna'))).toEqual(expected);
});

const today = '2027-02-06';

test('a later start moves the return too, past midnight if need be', () => {
  const plan = { day: today, startMin: 20 * 60, outMin: 4 * 60 };
  expect(inWords(steppedPlan(plan, 'start', 1, today))).toEqual(['02-06T20:30', '02-07T00:30']);
  expect(inWords(steppedPlan(plan, 'back', -1, today))).toEqual(['02-06T20:00', '02-06T23:30']);
  expect(steppedPlan(plan, 'day', 1, today).day).toBe('2027-02-07');
});

test.each(['day', 'start', 'back'])('the %s cannot be stepped below its least', (part) => {
  expect(steppedPlan({ day: today, startMin: 0, outMin: 30 }, part, -1, today)).toBeNull();
});
