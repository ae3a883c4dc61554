import { isRunning } from '@core/sync/status';
import { useProAccess } from '@state/pro/proHooks';
import { useOfflineState, useSyncActions, useSyncStatus } from '@state/sync/syncHooks';
import { Callout } from '@ui/Callout';
import { Card } from '@ui/Card';
import { PillButton } from '@ui/PillButton';
import { Question } from '@ui/Question';
import { TextAction } from '@ui/TextAction';
import { useToast } from '@ui/ToastHost';
import { gap } from '@ui/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBusy } from '../common/useBusy';
import { Waiting } from '../common/Waiting';
import { DownloadStatus } from '../download/DownloadStatus';
import { OfflineFacts } from './OfflineFacts';

interface DownloadAllProps {
  isComplete: boolean;
  wasAsked: boolean;
  onAsk(): void;
}

function DownloadAll({ isComplete, wasAsked, onAsk }: DownloadAllProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'offline' });
  const { phase, failure } = useSyncStatus();
  const { downloadAll } = useSyncActions();
  const { isPro } = useProAccess();

  function ask() {
    onAsk();
    void downloadAll();
  }

  return (
    <>
      <DownloadStatus cancellable onRetry={wasAsked ? downloadAll : undefined} />
      {isComplete && phase === 'idle' && !failure && (
        <Callout icon="check-circle-outline" title={t(isPro ? 'complete' : 'freeComplete')} />
      )}
      <PillButton
        icon="download"
        label={t('downloadAll')}
        variant={isComplete || isRunning(phase) ? 'outlined' : 'filled'}
        disabled={isRunning(phase)}
        onPress={ask}
      />
    </>
  );
}

function DeleteOfflineData({ onConfirm }: { onConfirm(): void }) {
  const { t } = useTranslation(['settings', 'common']);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <TextAction
        centred
        label={t('offline.delete')}
        colour="danger"
        onPress={() => setAsking(true)}
        style={styles.delete}
      />
      <Question
        destructive
        open={asking}
        title={t('offline.question')}
        detail={t('offline.questionDetail')}
        confirmLabel={t('offline.confirm')}
        cancelLabel={t('common:cancel')}
        onConfirm={onConfirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

export function OfflinePanel() {
  const { t } = useTranslation('settings', { keyPrefix: 'offline' });
  const state = useOfflineState();
  const { deleteOfflineData } = useSyncActions();
  const toast = useToast();
  // A retry repeats "Download all" only if that was the user's last wish.
  const [wantsAll, setWantsAll] = useState(false);
  const [deleting, startDeleting] = useBusy(async () => {
    setWantsAll(false);
    const [{ status }] = await Promise.allSettled([deleteOfflineData()]);
    toast({ text: t(status === 'fulfilled' ? 'deleted' : 'deleteFailed') });
  });
  return (
    <Card>
      <OfflineFacts state={state} />
      {deleting ? (
        <Waiting label={t('deleting')} />
      ) : (
        <>
          <DownloadAll
            isComplete={state.complete}
            wasAsked={wantsAll}
            onAsk={() => setWantsAll(true)}
          />
          {state.contentVersion > 0 && <DeleteOfflineData onConfirm={startDeleting} />}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ delete: { marginVertical: -gap.s } });
