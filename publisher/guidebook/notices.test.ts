import { noticeSchema } from '@core/content/notice';
import { guidebookReader } from '@testing/publisher/guidebookReader';

const read = guidebookReader();
const book = {
  parkings: [{}, { id: 'alm' }, { id: 'unused' }],
  tours: [{ id: 'a' }, { id: 'b', parking_id: 'alm' }, { id: 'c' }],
};

test("a parking's notice holds for all its tours", async () => {
  const { notices, problems } = await read({
    ...book,
    notices: [{ parking_id: 'Talschluss', from: '7.1.2026', checked_on: '8. Jänner 2026' }],
  });
  expect(problems).toEqual([]);
  expect(notices).toEqual([
    {
      tourIds: ['a', 'c'],
      subject: 'parking',
      kind: 'road_closed',
      binding: true,
      from: '2026-01-07',
      to: null,
      yearly: false,
      text: { de: 'Die Straße ist gesperrt.' },
      checkedOn: '2026-01-08',
    },
  ]);
});

test.each([
  ['20.12.', '30.4.'],
  ['2025-12-20', '2026-04-30'],
  ['20.12.2025', '30.04.2025'],
])('a yearly notice from %s to %s crosses New Year', async (from, to) => {
  const { notices, problems } = await read({
    ...book,
    notices: [{ tour_id: 'b', kind: 'Wildruhezone', binding: '', yearly: 'x', from, to }],
  });
  expect(problems).toEqual([]);
  expect(noticeSchema.parse(notices[0])).toMatchObject({
    tourIds: ['b'],
    subject: 'tour',
    binding: false,
    yearly: true,
    from: expect.stringMatching(/-12-20$/),
    to: expect.stringMatching(/-04-30$/),
  });
});

test.each([
  [{ tour_id: '' }, /^Error.*either a tour/],
  [{ parking_id: 'alm' }, /^Error.*either a tour/],
  [{ tour_id: 'z' }, /^Error: notices.csv, row 2, column tour_id: Unknown tour: "z"/],
  [{ from: '01/02/2027' }, /^Error.*column from: .*ambiguous: 2027-02-01 or 2027-01-02/],
  [{ from: '20.12.' }, /^Error.*column from: .*with its year/],
  [{ from: '20.12.2026', to: '30.4.2026' }, /^Error.*column to: The last day comes before/],
  [{ from: '20.12.', yearly: 'ja' }, /^Error.*first and the last day of one season/],
  [{ from: '1.1.2025', to: '1.3.2027', yearly: 'ja' }, /^Error.*of one season/],
  [{ to: '30.4.2020' }, /^Warning.*column to: The notice has expired/],
  [{ checked_on: '1.1.2099' }, /^Warning.*column checked_on: .*in the future/],
  [{ tour_id: '', parking_id: 'unused' }, /^Warning.*nobody will see this notice/],
])('a notice with %j is reported', async (cells, problem) => {
  const { problems } = await read({ ...book, notices: [{ tour_id: 'a', ...cells }] });
  expect(problems).toEqual([expect.stringMatching(problem)]);
});
