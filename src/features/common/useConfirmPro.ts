import { useProActions } from '@state/pro/proHooks';
import { useToast } from '@ui/ToastHost';
import { useTranslation } from 'react-i18next';

/** Asks the store about the subscription again, and says so if that changed nothing. */
export function useConfirmPro(): () => Promise<void> {
  const { t } = useTranslation('tour', { keyPrefix: 'locked' });
  const toast = useToast();
  const { restore } = useProActions();
  return async () => {
    const outcome = await restore();
    if (outcome === 'restored') return;
    toast({ text: t(outcome === 'nothing' ? 'nothingToRestore' : 'storeFailed') });
  };
}
