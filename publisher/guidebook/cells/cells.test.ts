import fc from 'fast-check';
import { GuideError } from '../../problem';
import { aspectFrom, noticeKindFrom, ratingFrom, yesOrNoFrom } from './choices';
import { dayFrom, yearlyDayFrom } from './days';
import { latitudeFrom, longitudeFrom } from './degrees';
import { seasonFrom } from './months';
import { hoursFrom, metresFrom } from './quantities';
import { idFrom, paragraphsFrom, requireIntact } from './text';

const reads = (parse, value, texts) =>
  test.each(texts)(`reads %j as ${JSON.stringify(value)}`, (text) => {
    expect(parse(text)).toEqual(value);
  });

const refuses = (parse, cause, texts) =>
  test.each(texts)('refuses %j', (text) => {
    expect(() => parse(text)).toThrow(cause);
  });

describe('metres', () => {
  reads(metresFrom, 1250, ['1250', '1.250', "1'250", '1’250', '1,250', '1 250', '1\u202f250']);
  reads(metresFrom, 1250, ['1250,0', '1249.6', '1.250,00', '1,250.00', '1250 m', '1.250 Hm']);
  refuses(metresFrom, /Give metres/, ['12.500', '1.250.000', '900-1100', '4100 ft']);
  refuses(metresFrom, /If 1250 m is meant.*thousands mark/, ['1.25', '1,25']);
  refuses(metresFrom, /Give metres/, ['-900', '0', '0x400']);
});

describe('hours', () => {
  reads(hoursFrom, 3.5, ['3.5', '3,5', '3,50', '3:30', '03:30:00', '3:30 h', '3½', '3 ½ Std.']);
  reads(hoursFrom, 3.5, ['3 1/2', '3h30', '3 Std. 30 Min.', '3,5 Stunden', '210 min']);
  reads(hoursFrom, 3.5, ['03:30:00 AM', '3:30 AM']);
  reads(hoursFrom, 0.75, ['12:45:00 AM']);
  reads(hoursFrom, 1.25, ['1.250', '1,25', '1¼']);
  refuses(hoursFrom, /ambiguous.*colon/, ['3.30', '2,45', '4.15 Std.']);
  refuses(hoursFrom, /one ascent time/, ['3-4', '3:75', '210', '0', '03. Mai', '1 5', '3 30']);
});

describe('degrees', () => {
  reads(latitudeFrom, 47.21, ['47.21', '47,21', '47.21°', 'N 47.21', '47°12\'36"N', "47° 12,6' N"]);
  reads(longitudeFrom, 11.025, ['11.025 O', '11°01′30″E']);
  reads(longitudeFrom, -0.5, ['-0.5', '0.5 W', '−0,5']);
  refuses(latitudeFrom, /WGS84/, ['46.810.244', '46810244', "1'186'000", '11.1 E', "47°75'"]);
});

describe('aspect', () => {
  reads(aspectFrom, 'E', ['E', 'O', 'o', 'Ost']);
  reads(aspectFrom, 'NE', ['NE', 'NO', 'no', 'Nordost', 'north-east']);
  reads(aspectFrom, 'SE', ['SE', 'SO', 'Südost', 'Süd-Ost', 'SUEDOST']);
  refuses(aspectFrom, /one main aspect/, ['N-O', 'S/W', 'N, O', 'NNO', '0']);
});

describe('difficulty', () => {
  reads(ratingFrom, { difficulty: 'easy', grade: 'L' }, ['L', 'l']);
  reads(ratingFrom, { difficulty: 'moderate', grade: 'WS+' }, ['WS+', 'ws +']);
  reads(ratingFrom, { difficulty: 'difficult', grade: 'ZS-' }, ['ZS-', 'ZS–']);
  reads(ratingFrom, { difficulty: 'very_difficult', grade: 'S-' }, ['S-']);
  reads(ratingFrom, { difficulty: 'very_difficult', grade: null }, [
    'very_difficult',
    'Sehr schwierig',
  ]);
  refuses(ratingFrom, /SAC grade/, ['WS-ZS', 'III', 'PD']);
});

describe('yes or no', () => {
  reads(yesOrNoFrom, true, ['yes', 'Ja', 'x', 'X', 'WAHR', '1']);
  reads(yesOrNoFrom, false, ['no', 'NEIN', 'FALSCH', '0']);
  refuses(yesOrNoFrom, /"yes"/, ['vielleicht', '?']);
});

describe('season', () => {
  reads(seasonFrom, [12, 1, 2, 3, 4], ['Dec-Apr', 'Dez–Apr', 'Dez. – Apr.', 'Dezember bis April']);
  reads(seasonFrom, [12, 1, 2, 3, 4], ['12-4', 'XII–IV', '12, 1, 2, 3, 4', 'Dez-Feb; März/April']);
  reads(seasonFrom, [1, 2, 3], ['Jänner - März', 'Jän, Feber und Mrz']);
  refuses(seasonFrom, /whole months/, ['04-Dec', '12. Apr', '12.04.2026', '2026-04-12', 'Dez/Apr']);
  refuses(seasonFrom, /whole months/, ['Mitte Dez-Apr', 'Winter', '13-4', 'Dez-', ',']);
});

describe('days', () => {
  reads(dayFrom, '2026-12-20', ['2026-12-20', '20.12.2026', '20. 12. 26', '20. Dezember 2026']);
  reads(dayFrom, '2026-12-20', ['20-Dec-26', 'Dec 20, 2026', '12/20/26', '20/12/2026', '20261220']);
  reads(dayFrom, '2026-12-20', ['So, 20.12.2026', '20.12.2026 00:00', '2026-12-20T00:00:00Z']);
  reads(dayFrom, '2027-02-01', ['1.2.2027', '1. Feber 2027']);
  refuses(dayFrom, /ambiguous/, ['01/02/2027', '1/2/27', '20-12-26']);
  refuses(dayFrom, /valid date/, ['30.02.2027', '20.12.', '20.12.0226', '2026-12-20T23:00:00Z']);
  refuses(dayFrom, /Excel counts/, ['46376']);
  reads(yearlyDayFrom, '2000-02-29', ['29.2.', '29. Feb', '29-Feb']);
  refuses(yearlyDayFrom, /valid date/, ['Dez 26', '1.1']);
});

describe('texts', () => {
  reads(idFrom, 'nordkar-2', ['nordkar-2', 'Nordkar-2']);
  refuses(idFrom, /"grosser-goell"/, ['Großer Göll']);
  reads(paragraphsFrom, 'Eins.\n\nZwei.', ['Eins. \n \n\n Zwei.']);
  refuses(paragraphsFrom, /not a number/, ['1250', '1.250 Hm', '3:30']);
  refuses(requireIntact, /garbled/, ['KÃ¼htai', 'Dezâ€“Apr', 'K\ufffdhtai']);
  refuses(requireIntact, /formula/, ['#BEZUG!', '#NV', '#N/A', '#NAME?']);
  refuses(requireIntact, /Scientific/, ['4,72E+01']);
});

test('any typed text gives a value or a message, never NaN or a crash', () => {
  const parsers = [metresFrom, hoursFrom, latitudeFrom, longitudeFrom, aspectFrom, ratingFrom];
  parsers.push(yesOrNoFrom, noticeKindFrom, seasonFrom, dayFrom, yearlyDayFrom, idFrom);
  const piece = fc.constantFrom(..."0123459.,:'/- °½", 'h', 'Dez', '2026', 'constructor', 'N');
  const typed = fc.oneof(fc.string({ unit: piece }), fc.string({ unit: 'binary' }));
  const property = fc.property(typed, fc.constantFrom(...parsers), (text, parse) => {
    try {
      return [parse(text)].flat().every((value) => value !== undefined && !Number.isNaN(value));
    } catch (fault) {
      return fault instanceof GuideError;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

describe('the kind of a notice, as the app words it', () => {
  reads(noticeKindFrom, 'wildlife', ['Wildschutzzone', 'Wildlife zone']);
  reads(noticeKindFrom, 'road_closed', ['Straße gesperrt', 'Road closed']);
});
