import type { Notice } from '@core/content/notice';
import type { DatedNotice } from '@core/notices/datedNotices';
import type { Formats } from '@i18n/format';
import type { Glyph } from '@ui/Icon';
import type { TFunction } from 'i18next';

type Translate = TFunction<'notices'>;

export const NOTICE_GLYPHS: Record<Notice['kind'], Glyph> = {
  road_closed: 'boom-gate',
  wildlife: 'paw',
  other: 'alert-circle-outline',
};

export function noticeHeading(notice: DatedNotice, t: Translate, format: Formats): string {
  const kind = t(`kind.${notice.kind}`);
  if (notice.standing === 'inForce' || !notice.from) return kind;
  return t('kindFrom', { kind, day: format.day(notice.from, 'dayMonth') });
}

export function noticePeriod(notice: Notice, t: Translate, format: Formats): string {
  const style = notice.yearly ? 'dayMonth' : 'date';
  const from = notice.from && format.day(notice.from, style);
  const to = notice.to && format.day(notice.to, style);
  if (from && to) return t(notice.yearly ? 'yearly' : 'between', { from, to });
  if (from) return t('from', { from });
  return to ? t('until', { to }) : t('untilFurtherNotice');
}
