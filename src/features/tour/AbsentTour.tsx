import type { TourCard } from '@core/content/tour';
import { useOnline } from '@state/device';
import { useSyncActions, useSyncStatus } from '@state/sync/syncHooks';
import { Callout } from '@ui/Callout';
import { PillButton } from '@ui/PillButton';
import { Section } from '@ui/Section';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadStatus } from '../download/DownloadStatus';
import { TourPreview } from './TourPreview';

function Fetching({ tourId }: { tourId: string }) {
  const { t } = useTranslation('tour', { keyPrefix: 'absent' });
  const { downloadTour } = useSyncActions();
  const { phase, failure } = useSyncStatus();
  const online = useOnline();
  const download = () => downloadTour(tourId);
  useFocusEffect(
    useCallback(() => {
      if (online) void downloadTour(tourId);
    }, [online, downloadTour, tourId]),
  );

  if (!online) return <Callout icon="cloud-off-outline" title={t('offline')} />;
  if (phase !== 'idle' || failure) return <DownloadStatus onRetry={download} />;
  return <PillButton icon="download" label={t('download')} onPress={download} />;
}

/** A tour that the user may read but does not have: just bought, deleted or damaged. */
export function AbsentTour({ card }: { card: TourCard }) {
  const { t } = useTranslation('tour');
  return (
    <TourPreview card={card}>
      <Section title={t('absent.title')}>
        <Fetching tourId={card.id} />
      </Section>
    </TourPreview>
  );
}
