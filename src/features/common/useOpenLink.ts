import { useServices } from '@state/services';
import { useToast } from '@ui/ToastHost';
import { useTranslation } from 'react-i18next';

/** Opens the first of the links that some app takes, and says so if none does. */
export function useOpenLink(): (...urls: string[]) => Promise<void> {
  const { links } = useServices();
  const { t } = useTranslation();
  const toast = useToast();
  return async (...urls) => {
    for (const url of urls) {
      const opened = await links.open(url).then(
        () => true,
        () => false,
      );
      if (opened) return;
    }
    toast({ text: t('linkFailed') });
  };
}
