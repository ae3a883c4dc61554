import type { Notice } from '@core/content/notice';
import type { Parking } from '@core/content/tour';
import { dayPlus, type Day } from '@core/time/calendar';
import { GuideError } from '../problem';
import { noticeKindFrom } from './cells/choices';
import { dayFrom, yearlyDayFrom } from './cells/days';
import type { SourceTour } from './guidebook';
import { NOTICES_LAYOUT, type RowOf } from './layouts';
import { isWhole } from './reporter';
import { readTable, type TableSource } from './table/readTable';
import type { Register } from './table/register';

type Row = RowOf<typeof NOTICES_LAYOUT>;
type Period = Pick<Notice, 'from' | 'to' | 'yearly'>;

interface NoticeSource extends TableSource {
  tours: Register<SourceTour>;
  parkings: Register<Parking>;
  today: Day;
}

export async function readNotices(source: NoticeSource): Promise<Notice[]> {
  const rows = (await readTable(NOTICES_LAYOUT, source)) ?? [];
  return rows.flatMap((row) => noticeOf(row, source) ?? []);
}

function noticeOf(row: Row, source: NoticeSource): Notice | undefined {
  const read = {
    concerns: subjectOf(row, source),
    kind: row.required('kind', noticeKindFrom),
    binding: row.ticked('binding'),
    period: periodOf(row),
    text: row.texts('text', source.language),
    checkedOn: row.optional('checked_on', dayFrom, 'day'),
  };
  if (!isWhole(read)) return undefined;
  const { concerns, kind, binding, period, text, checkedOn } = read;
  const notice = { ...concerns, kind, binding, ...period, text, checkedOn };
  warnOfMistypedYears(notice, source.today, row);
  return notice;
}

function subjectOf(
  row: Row,
  { tours, parkings }: NoticeSource,
): Pick<Notice, 'tourIds' | 'subject'> | undefined {
  const tour = row.optional('tour_id', (text) => tours.lookUp(text));
  const parking = row.optional('parking_id', (text) => parkings.lookUp(text));
  if ((tour === null) === (parking === null)) {
    row.at('tour_id').error({
      de: 'Trage entweder eine Tour (tour_id) oder einen Parkplatz (parking_id) ein. Der Hinweis zu einem Parkplatz gilt für alle seine Touren.',
      en: "Give either a tour (tour_id) or a parking (parking_id). A parking's notice holds for all its tours.",
    });
    return undefined;
  }
  if (tour) return { tourIds: [tour.id], subject: 'tour' };
  if (!parking) return undefined;
  const tourIds = tours.sound.filter((one) => one.parking.id === parking.id).map(({ id }) => id);
  if (tourIds.length > 0) return { tourIds, subject: 'parking' };
  if (tours.isFaultless) {
    row.at('parking_id').warn({
      de: `Am Parkplatz „${parking.id}“ beginnt keine Tour, daher sieht niemand diesen Hinweis.`,
      en: `No tour starts from the parking "${parking.id}", so nobody will see this notice.`,
    });
  }
  return undefined;
}

function periodOf(row: Row): Period | undefined {
  const yearly = row.ticked('yearly');
  const day = yearly === false ? dayFrom : yearlyDayFrom;
  const period = {
    from: row.optional('from', day, 'day'),
    to: row.optional('to', day, 'day'),
    yearly,
  };
  return isWhole(period) ? row.at('to').attempt(() => soundPeriod(period)) : undefined;
}

function soundPeriod(period: Period): Period {
  const { from, to, yearly } = period;
  if (yearly && (!from || !to || to > dayPlus(from, 365))) {
    throw new GuideError({
      de: 'Ein jährlicher Hinweis braucht den ersten und den letzten Tag einer einzelnen Saison, etwa 20.12. und 30.4.',
      en: 'A yearly notice needs the first and the last day of one season, such as 20 Dec and 30 Apr.',
    });
  }
  if (!yearly && from && to && to < from) {
    throw new GuideError({
      de: 'Der letzte Tag liegt vor dem ersten. Prüfe die Jahreszahlen.',
      en: 'The last day comes before the first. Check the years.',
    });
  }
  return period;
}

function warnOfMistypedYears({ to, yearly, checkedOn }: Notice, today: Day, row: Row): void {
  if (!yearly && to && to < today) {
    row.at('to').warn({
      de: 'Der Hinweis ist abgelaufen und wird nicht mehr angezeigt. Prüfe die Jahreszahl oder lösche die Zeile.',
      en: 'The notice has expired and is no longer shown. Check the year, or delete the row.',
    });
  }
  if (checkedOn && checkedOn > today) {
    row.at('checked_on').warn({
      de: 'Der Tag der Prüfung liegt in der Zukunft. Prüfe die Jahreszahl.',
      en: 'The day of the check lies in the future. Check the year.',
    });
  }
}
