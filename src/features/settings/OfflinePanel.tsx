import { isRunning } from '@core/sync/status';
import { useProAccess } from '@state/pro';
import { useOfflineState, useSyncActions, useSyncStatus } from '@state/sync';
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

function DeleteOfflineData({ onDelete }: { onDelete(): void }) {
  const { t } = useTranslation(['settings', 'common']);
  const { deleteOfflineData } = useSyncActions();
  const toast = useToast();
  const [step, setStep] = useState<'asking' | 'deleting' | null>(null);

  async function confirm() {
    onDelete();
    setStep('deleting');
    const [{ status }] = await Promise.allSettled([deleteOfflineData()]);
    toast({ text: t(status === 'fulfilled' ? 'offline.deleted' : 'offline.deleteFailed') });
    setStep(null);
  }

  return (
    <>
      {step === 'deleting' ? (
        <Waiting label={t('offline.deleting')} />
      ) : (
        <TextAction
          centred
          label={t('offline.delete')}
          colour="danger"
          onPress={() => setStep('asking')}
          style={styles.delete}
        />
      )}
      <Question
        destructive
        open={step === 'asking'}
        title={t('offline.question')}
        detail={t('offline.questionDetail')}
        confirmLabel={t('offline.confirm')}
        cancelLabel={t('common:cancel')}
        onConfirm={confirm}
        onCancel={() => setStep(null)}
      />
    </>
  );
}

export function OfflinePanel() {
  const state = useOfflineState();
  // A retry repeats "Download all" only if that was the user's last wish.
  const [wantsAll, setWantsAll] = useState(false);
  return (
    <Card>
      <OfflineFacts state={state} />
      <DownloadAll
        isComplete={state.complete}
        wasAsked={wantsAll}
        onAsk={() => setWantsAll(true)}
      />
      {state.contentVersion > 0 && <DeleteOfflineData onDelete={() => setWantsAll(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ delete: { marginVertical: -gap.s } });
