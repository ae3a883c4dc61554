import type { TourCard } from '@core/content/tour';
import { useOnline } from '@state/device';
import { useSyncActions, useSyncStatus } from '@state/sync';
import { Card } from '@ui/Card';
import { PillButton } from '@ui/PillButton';
import { Text } from '@ui/Text';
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

  if (!online) return <Text kind="small">{t('offline')}</Text>;
  if (phase !== 'idle' || failure) return <DownloadStatus onRetry={download} />;
  return <PillButton icon="download" label={t('download')} onPress={download} />;
}

/** A tour that the user may read but does not have: just bought, deleted or damaged. */
export function AbsentTour({ card }: { card: TourCard }) {
  const { t } = useTranslation('tour');
  return (
    <TourPreview card={card}>
      <Card>
        <Text kind="name">{t('absent.title')}</Text>
        <Fetching tourId={card.id} />
      </Card>
    </TourPreview>
  );
}
