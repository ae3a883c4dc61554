import type { Notice } from '@core/content/notice';
import { datedNotices } from '@core/notices/datedNotices';
import { dayAt, dayPlus } from '@core/time/calendar';
import { useFormat } from '@i18n/useFormat';
import { useNotices } from '@state/content/catalogue';
import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { useTranslation } from 'react-i18next';
import { useRegionToday } from '../common/useRegionToday';
import { NOTICE_GLYPHS, noticeHeading } from './noticeWords';
import { useTourNotices } from './useTourNotices';

/** An older date is given with its year, or last winter's would pass for this one's. */
const RECENT_DAYS = 180;

function Summary({ notices }: { notices: Notice[] }) {
  const { t } = useTranslation('notices');
  const format = useFormat();
  const { checkedAt } = useNotices();
  const today = useRegionToday();
  const pressing = datedNotices(notices, today).filter(({ standing }) => standing !== 'later');
  const [first] = pressing;
  if (!first) return null;

  const headings = new Set(pressing.map((notice) => noticeHeading(notice, t, format)));
  const oldestCheck = pressing.map(({ checkedOn }) => checkedOn ?? '').sort()[0];
  const asOf = oldestCheck || (checkedAt && dayAt(Date.parse(checkedAt), undefined));
  const day = asOf && format.day(asOf, asOf < dayPlus(today, -RECENT_DAYS) ? 'date' : 'dayMonth');
  return (
    <Text kind="caption" colour="warning">
      <Icon name={NOTICE_GLYPHS[first.kind]} size={14} colour="warning" />
      {` ${[...headings].join(', ')}`}
      {day && <Text kind="caption"> · {t(oldestCheck ? 'checked' : 'asOf', { day })}</Text>}
    </Text>
  );
}

/** What is in force on a tour, or soon will be. A tour without notices follows no clock. */
export function NoticeLine({ tourId }: { tourId: string }) {
  const notices = useTourNotices(tourId);
  return notices.length > 0 ? <Summary notices={notices} /> : null;
}
