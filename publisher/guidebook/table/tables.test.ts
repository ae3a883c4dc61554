import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/universal';
import { tourRow } from '@testing/publisher/guidebookFolder';
import { guidebookReader, like } from '@testing/publisher/guidebookReader';
import { LIMITS } from '../limits';

const read = guidebookReader();
const TOURS = [tourRow({ id: 'a', name: '"Kar"; Joch, Grat' }), tourRow({ id: 'b', free: 'yes' })];
const GRID = [Object.keys(TOURS[0]), ...TOURS.map(Object.values)];

const readTours = (csv) => read({ tours: TOURS, files: { 'tours.csv': csv } });
const readParkings = (...lines) => read({ files: { 'parkings.csv': lines.join('\n') } });
const HEADINGS = 'id,name,lat,lon,notes_de';

describe('CSV', () => {
  test('reads the same however it was saved', async () => {
    const clean = await read({ tours: TOURS });
    const saving = fc.record({
      order: fc.shuffledSubarray([...GRID[0].keys()], { minLength: GRID[0].length }),
      respell: fc.constantFrom(String, (text) => ` ${text.toUpperCase().replaceAll('_', ' ')} `),
      above: fc.subarray([['Skitouren; Stand: 1. Dez., "neu"'], [], ['', '', 'Name']]),
      between: fc.subarray([[], GRID[0].map(() => '')]),
      format: fc.record({
        delimiter: fc.constantFrom(',', ';', '\t'),
        bom: fc.boolean(),
        quoted: fc.boolean(),
        eof: fc.boolean(),
      }),
      lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
      form: fc.constantFrom('NFC', 'NFD'),
    });
    const property = fc.asyncProperty(saving, async (saved) => {
      const [headings, a, b] = GRID.map((cells) => saved.order.map((at) => cells[at]));
      const rows = [...saved.above, headings.map(saved.respell), a, ...saved.between, b];
      const csv = stringify(rows, { ...saved.format }).replaceAll('\n', saved.lineEnd);
      expect(await readTours(csv.normalize(saved.form))).toEqual(clean);
    });
    expect(clean).toMatchObject({
      problems: [],
      tours: [{ name: '"Kar"; Joch, Grat' }, { id: 'b' }],
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test('a quotation mark or separator too many or too few never changes a fact silently', async () => {
    const csv = stringify(GRID);
    const facts = ({ tours }) => JSON.stringify(tours).replace(/\\["n]|[, ]/g, '');
    const clean = facts(await readTours(csv));
    const marks = [...csv.matchAll(/[",\n]/g)].map(({ index }) => index);
    const slip = fc.oneof(
      fc.constantFrom(...marks).map((at) => csv.slice(0, at) + csv.slice(at + 1)),
      fc
        .tuple(fc.constantFrom(...marks), fc.nat(2), fc.constantFrom('"', ',', '\n'))
        .map(([at, shift, mark]) => csv.slice(0, at + shift) + mark + csv.slice(at + shift)),
    );
    const property = fc.asyncProperty(slip, async (damaged) => {
      const result = await readTours(damaged);
      if (result.problems.length === 0) expect(facts(result)).toBe(clean);
    });
    await fc.assert(property, { seed: 1, numRuns: 120 });
  });

  test('reads a table typed in German', async () => {
    const { tours, problems } = await readTours(
      'Kennung;Name;Gipfel;Gipfelhöhe;Aufstieg (Hm);Gehzeit;Schwierigkeit;Exposition;Saison;Gratis;Parkplatz;GPX;Kurztext;Beschreibung;Aufstieg;Abfahrt;Abfahrt (Englisch)\n' +
        'A;Über den "Hausberg";Weißkogel;2.500;1\'000;3,5;WS+;SO;Dez–Apr;x;Talschluss;A.GPX;Kurz;Lang;Hinauf;Hinab;Down',
    );
    expect(problems).toEqual([]);
    expect(tours[0]).toMatchObject({
      id: 'a',
      name: 'Über den "Hausberg"',
      summitAltitudeM: 2500,
      ascentM: 1000,
      durationH: 3.5,
      difficulty: 'moderate',
      grade: 'WS+',
      aspect: 'SE',
      seasonMonths: [12, 1, 2, 3, 4],
      isFree: true,
      ascentText: { de: 'Hinauf' },
      descentText: { de: 'Hinab', en: 'Down' },
    });
  });

  test('counts rows as a spreadsheet does, whatever lines their cells hold', async () => {
    const rows = [['Titel'], [], GRID[0], GRID[1], [], Object.values({ ...TOURS[1], aspect: 'Q' })];
    const { problems } = await readTours(`sep=,\n${stringify(rows)}`);
    expect(problems).toEqual(like(/^Error: tours.csv, row 6, column aspect: "Q"/));
  });

  test.each(['latin1', 'utf16le'])('says how to save a file that is in %s', async (encoding) => {
    const { problems } = await readTours(Buffer.from(`\ufeff${stringify(GRID)}`, encoding));
    expect(problems).toEqual(like(/^Error: tours.csv: .*"CSV UTF-8"/));
  });

  test.each([
    ['the end of the file', 'alm,Alm,47.2,11.1,Frei'],
    ['the next quoted cell', 'alm,Alm,47.2,11.1,"Frei, geräumt"'],
    ['a stray mark', 'alm,Alm,47.2,11.1,Frei"'],
  ])('names the row of a quotation that runs on to %s', async (_, next) => {
    const { problems } = await readParkings(HEADINGS, 'talschluss,Tal,47.2,11.1,"Eng', next);
    expect(problems).toEqual(like(/^Error: parkings.csv, row 2: A quotation mark/));
  });

  test('takes a list of prices in a cell for what it is', async () => {
    const notes = '1 Std. 1,50 €,\n2 Std. 2,50 €,\n4 Std. 4,50 €,\nTag 6,- €,\nWoche 20,50 €';
    const { parkings } = await read({ parkings: [{ notes_de: notes }] });
    expect(parkings[0].notes).toEqual({ de: notes });
  });

  test.each([
    ['an unquoted decimal comma', 'alm,Alm,47,2,11,1,', /^Error.* row 3: The row has 7 cells/],
    ['a lost separator', 'alm,Alm,47.2,11.1', /^Warning.* row 3: .*only 4 of 5 cells/],
    ['a subtitle', 'Sellrain,,,,', /^Error.* row 3: This row holds only "Sellrain"/],
  ])('reports a row with %s', async (_, row, problem) => {
    const { problems } = await readParkings(HEADINGS, 'talschluss,Tal,47.2,11.1,', row, HEADINGS);
    expect(problems).toEqual(like(problem));
  });

  test('reports a row that sorting has moved above the headings', async () => {
    const { problems } = await readTours(stringify([GRID[1], GRID[0], GRID[2]]));
    expect(problems).toEqual(like(/^Error: tours.csv, row 1: .*above the column headings/));
  });

  test.each([
    ['descent_trak', /^Error.* column descent_trak: .*Did you mean "descent_track"/],
    ['Höhenmeter', /^Error.* column Höhenmeter: The column "ascent_m" appears twice/],
    ['Buchseite', /^Warning.* column Buchseite: .*not read/],
    ['', /^Warning.* row 2: "12" is in a column with no heading/],
  ])('reports the extra heading %j', async (heading, problem) => {
    expect((await read({ tours: [{ [heading]: '12' }] })).problems).toEqual(like(problem));
  });

  test('reports a missing column once, and not in every tour that depends on it', async () => {
    const { problems } = await readParkings('id,name,lat', 'talschluss,Tal,47.2');
    expect(problems).toEqual(like(/^Error: parkings.csv, row 1, column lon: .*missing/));
  });

  test.each([
    ['', /column headings is missing/],
    [HEADINGS, /no entry/],
  ])('refuses a table that holds only %j', async (text, problem) => {
    expect((await readParkings(text)).problems).toEqual(like(problem));
  });

  test('refuses an endless row without parsing it', async () => {
    const { problems } = await readParkings(HEADINGS, `${','.repeat(2e6)}"never closed`);
    expect(problems).toEqual(like(/200 columns/));
  });

  test('refuses more rows or longer cells than the limits', async () => {
    const long = await readParkings(HEADINGS, 'p,P,47.2,11.1,\n'.repeat(LIMITS.tableRows));
    const wide = await read({ tours: [{ name: 'x'.repeat(LIMITS.cellCharacters + 1) }] });
    expect([...long.problems, ...wide.problems]).toEqual(like(/5000 rows/, /30000 characters/));
  });
});

describe('.xlsx', () => {
  async function bookOf(...sheets) {
    const book = writeWorkbook(sheets.map((data, at) => ({ sheet: `Blatt ${at}`, data })));
    return Buffer.from(await (await book.toBlob()).arrayBuffer());
  }
  const sheetWith = (cells) => [GRID[0], Object.values({ ...TOURS[0], ...cells }), GRID[2]];
  const readBook = async (book) =>
    read({ tours: TOURS, files: { 'tours.csv': null, 'tours.xlsx': await book } });
  const day = (iso) => ({ value: new Date(iso), format: 'dd.mm.yyyy' });

  async function withSheetXml(change) {
    const entries = unzipSync(await bookOf(GRID));
    const name = 'xl/worksheets/sheet1.xml';
    return zipSync({ ...entries, [name]: strToU8(change(strFromU8(entries[name]))) });
  }

  test('reads numbers, times and ticks as the CSV gives them, behind a summary sheet', async () => {
    const typed = { ascent_m: 1000, duration_h: { value: 3.5 / 24, format: 'h:mm' }, free: false };
    const book = bookOf([['Exportübersicht']], [['Touren'], [], ...sheetWith(typed)]);
    expect(await readBook(book)).toEqual(await read({ tours: TOURS }));
  });

  test.each(['duration_h', 'season', 'id'])('refuses a %s that became a date', async (column) => {
    const { problems } = await readBook(bookOf(sheetWith({ [column]: day('2027-05-03') })));
    expect(problems).toEqual(like(`^Error: tours.xlsx, row 2, column ${column}: .*into a date`));
  });

  test('refuses the 1.25 that an English Excel makes of 1.250 metres', async () => {
    const { problems } = await readBook(bookOf(sheetWith({ ascent_m: 1.25 })));
    expect(problems).toEqual(like(/^Error.* column ascent_m: "1.25"/));
  });

  test('reads the days of notices', async () => {
    const book = await bookOf([
      ['Tour', 'Art', 'Verbindlich', 'Von', 'Text'],
      ['nordkar', 'Wildruhezone', true, day('2027-02-01'), 'Ruhe.'],
    ]);
    const { notices } = await read({ files: { 'notices.xlsx': book } });
    expect(notices).toMatchObject([{ from: '2027-02-01', kind: 'wildlife', binding: true }]);
  });

  test.each([
    [/<c r="E2".*?<\/c>/, '<c r="E2" t="e"><v>#REF!</v></c>', /row 2, column E: The formula/],
    ['</sheetData>', '$&<mergeCells><mergeCell ref="J2:J3"/></mergeCells>', /J2:J3 are merged/],
    ['</sheetData>', '<row r="999999"><c r="XFD999999"><v>1</v></c></row>$&', /5000 rows/],
  ])('refuses a sheet in which %s became %s', async (from, to, problem) => {
    const { problems } = await readBook(withSheetXml((xml) => xml.replace(from, to)));
    expect(problems).toEqual(like(problem));
  });

  test('refuses two sheets of tours, and a file that is no workbook', async () => {
    expect((await readBook(bookOf(GRID, GRID))).problems).toEqual(like(/Several sheets/));
    expect((await readBook(stringify(GRID))).problems).toEqual(like(/not an .xlsx file/));
  });
});

test.each([
  ['tours.xlsx', /^Error.*both tours.csv and tours.xlsx/],
  ['notices.ods', /^Error.*notices.ods cannot be read/],
  ['notices.csv.txt', /^Error.*notices.csv.txt cannot be read/],
  ['notices (1).csv', /^Warning: notices \(1\).csv: This file is not read/],
])('does not pass over %s in silence', async (name, problem) => {
  const { problems } = await read({ files: { [name]: 'x', '~$tours.xlsx': 'lock' } });
  expect(problems).toEqual(like(problem));
});
