import type { Sharing } from '@core/services/device';
import { useServices } from '@state/services';
import { useToast } from '@ui/ToastHost';
import { useTranslation } from 'react-i18next';

/** The phone's share sheet. A failure is told, not thrown. */
export function useSharing(): Sharing {
  const { sharing } = useServices();
  const { t } = useTranslation();
  const toast = useToast();
  const failed = () => toast({ text: t('shareFailed') });
  return {
    shareText: (text) => sharing.shareText(text).catch(failed),
    shareFile: (file) => sharing.shareFile(file).catch(failed),
  };
}
