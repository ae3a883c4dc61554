import type { SyncFailure } from '@core/sync/failure';
import { percentDone } from '@core/sync/status';
import { useFormat } from '@i18n/useFormat';
import { useSyncActions, useSyncStatus } from '@state/sync/syncHooks';
import { Callout } from '@ui/Callout';
import { useTranslation } from 'react-i18next';
import { DownloadBar } from './DownloadBar';

function Failure({ failure, onRetry }: { failure: SyncFailure; onRetry(): void }) {
  const { t } = useTranslation(['download', 'common']);
  const { megabytes } = useFormat();

  function detail(): string {
    if (failure.kind === 'damaged') return t('failure.damaged.detail', { file: failure.file });
    if (failure.kind !== 'noSpace') return t(`failure.${failure.kind}.detail`);
    return t('failure.noSpace.detail', {
      needed: megabytes(failure.neededBytes),
      free: megabytes(failure.freeBytes),
    });
  }

  const isOffline = failure.kind === 'offline';
  const retryCanHelp = !isOffline && failure.kind !== 'appTooOld';
  return (
    <Callout
      warning={!isOffline}
      icon={isOffline ? 'cloud-off-outline' : 'alert-outline'}
      title={t(`failure.${failure.kind}.title`)}
      detail={detail()}
      action={retryCanHelp ? { label: t('common:retry'), onPress: onRetry } : undefined}
    />
  );
}

interface Props {
  /** Without it, a retry repeats the last download. */
  onRetry?(): void;
  cancellable?: boolean;
}

/** The running download, or why the last one ended early. Nothing while all is well. */
export function DownloadStatus({ onRetry, cancellable }: Props) {
  const { t } = useTranslation('download');
  const { phase, progress, failure } = useSyncStatus();
  const actions = useSyncActions();
  const retry = onRetry ?? actions.retry;

  if (phase === 'idle') return failure && <Failure failure={failure} onRetry={retry} />;
  if (phase === 'cancelled') {
    return (
      <Callout
        icon="pause-circle-outline"
        title={t('cancelled.title')}
        detail={t('cancelled.detail')}
        action={{ label: t('resume'), onPress: retry }}
      />
    );
  }
  if (phase === 'installing') {
    return <DownloadBar title={t('installing')} progress={null} percent={100} />;
  }
  return (
    <DownloadBar
      title={t(progress?.part ?? 'checking')}
      progress={progress}
      percent={percentDone(progress) ?? 0}
      onCancel={cancellable ? actions.cancel : undefined}
    />
  );
}
