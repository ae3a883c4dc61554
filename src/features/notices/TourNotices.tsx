import { datedNotices, type DatedNotice } from '@core/notices/datedNotices';
import { useFormat } from '@i18n/useFormat';
import { useNotices } from '@state/content/catalogue';
import { useClock } from '@state/device';
import { Callout } from '@ui/Callout';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UntranslatedNote } from '../common/UntranslatedNote';
import { useRegionToday } from '../common/useRegionToday';
import { NOTICE_GLYPHS, noticeHeading, noticePeriod } from './noticeWords';
import { useTourNotices } from './useTourNotices';

function NoticeCallout({ notice }: { notice: DatedNotice }) {
  const { t } = useTranslation('notices');
  const format = useFormat();
  const particulars = [
    noticePeriod(notice, t, format),
    notice.subject === 'parking' && t('parking'),
    notice.checkedOn && t('checkedByGuide', { day: format.day(notice.checkedOn, 'date') }),
  ];
  return (
    <Callout
      icon={NOTICE_GLYPHS[notice.kind]}
      title={`${noticeHeading(notice, t, format)} · ${t(notice.binding ? 'binding' : 'advisory')}`}
      detail={format.bookText(notice.text)}
      warning={notice.standing !== 'later'}
    >
      <Text kind="caption">{particulars.filter(Boolean).join(' · ')}</Text>
      <UntranslatedNote texts={[notice.text]} />
    </Callout>
  );
}

function LastCheck({ at }: { at: string }) {
  const { t } = useTranslation('notices');
  const format = useFormat();
  const age = useClock((now) => format.age(now - Date.parse(at)));
  return <Text kind="caption">{t('lastChecked', { age })}</Text>;
}

/** With no notice it shows nothing: that we know of no closure does not make a road open. */
export function TourNotices({ tourId }: { tourId: string }) {
  const { checkedAt } = useNotices();
  const notices = datedNotices(useTourNotices(tourId), useRegionToday());
  if (notices.length === 0) return null;
  return (
    <View style={styles.notices}>
      {notices.map((notice, at) => (
        <NoticeCallout key={at} notice={notice} />
      ))}
      {checkedAt && <LastCheck at={checkedAt} />}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: gap.s } });
