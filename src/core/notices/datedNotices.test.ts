import { aNotice } from '@testing/builders';
import { datedNotices } from './datedNotices';

const standing = (period, today) => datedNotices([aNotice(period)], today)[0]?.standing ?? 'ended';

test.each([
  ['2027-02-02', 'later'],
  ['2027-02-03', 'soon'],
  ['2027-02-10', 'inForce'],
  ['2027-02-20', 'inForce'],
  ['2027-02-21', 'ended'],
  ['2028-02-15', 'ended'],
])('a single period includes both its ends: on %s it is %s', (today, expected) => {
  expect(standing({ from: '2027-02-10', to: '2027-02-20' }, today)).toBe(expected);
});

test.each([
  ['2031-12-12', 'later'],
  ['2031-12-19', 'soon'],
  ['2031-12-20', 'inForce'],
  ['2031-12-31', 'inForce'],
  ['2032-01-01', 'inForce'],
  ['2032-02-29', 'inForce'],
  ['2032-04-30', 'inForce'],
  ['2032-05-01', 'later'],
])('a yearly period crosses New Year in any year: on %s it is %s', (today, expected) => {
  expect(standing({ from: '2026-12-20', to: '2027-04-30', yearly: true }, today)).toBe(expected);
});

test('a yearly period that begins in January is announced in December', () => {
  const period = { from: '2024-01-02', to: '2024-02-29', yearly: true };
  expect(standing(period, '2026-12-30')).toBe('soon');
  expect(standing(period, '2027-02-28')).toBe('inForce');
  expect(standing(period, '2027-03-01')).toBe('later');
});

test('an open end never runs out', () => {
  expect(standing({}, '2040-07-01')).toBe('inForce');
  expect(standing({ from: '2027-01-01' }, '2040-07-01')).toBe('inForce');
  expect(standing({ to: '2027-01-01' }, '2020-07-01')).toBe('inForce');
});

test('what is in force comes first, and of that what is binding', () => {
  const notices = [
    aNotice({ kind: 'road_closed', from: '2027-01-09' }),
    aNotice({ kind: 'other', binding: false }),
    aNotice({ kind: 'wildlife' }),
  ];
  expect(datedNotices(notices, '2027-01-07').map(({ kind }) => kind)).toEqual([
    'wildlife',
    'other',
    'road_closed',
  ]);
});
