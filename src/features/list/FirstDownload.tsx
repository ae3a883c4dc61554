import { isRunning } from '@core/sync/status';
import { useOnline } from '@state/device';
import { useSyncActions, useSyncStatus } from '@state/sync/syncHooks';
import { EmptyPanel } from '@ui/EmptyPanel';
import { PillButton } from '@ui/PillButton';
import { ScrollColumn } from '@ui/ScrollColumn';
import { useTranslation } from 'react-i18next';
import { EmergencyLink } from '../common/EmergencyLink';
import { DownloadStatus } from '../download/DownloadStatus';

function Progress() {
  const { t } = useTranslation(['list', 'common']);
  const { phase, failure } = useSyncStatus();
  const { retry } = useSyncActions();
  if (isRunning(phase)) {
    return (
      <EmptyPanel title={t('first.loading')} detail={t('first.loadingDetail')}>
        <DownloadStatus />
      </EmptyPanel>
    );
  }
  return (
    <EmptyPanel title={t('first.stopped')}>
      <DownloadStatus />
      {phase === 'idle' && !failure && <PillButton label={t('common:retry')} onPress={retry} />}
    </EmptyPanel>
  );
}

/** Stands in the place of the tours until the first download has brought them. */
export function FirstDownload() {
  const { t } = useTranslation('list', { keyPrefix: 'first' });
  return (
    <ScrollColumn>
      {useOnline() ? (
        <Progress />
      ) : (
        <EmptyPanel icon="cloud-off-outline" title={t('offline')} detail={t('offlineDetail')} />
      )}
      <EmergencyLink />
    </ScrollColumn>
  );
}
