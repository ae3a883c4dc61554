import { Callout } from '@ui/Callout';
import type { Glyph } from '@ui/Icon';
import { useTranslation } from 'react-i18next';
import type { StoreNews } from './useCheckout';

type Topic = StoreNews | 'unconfirmed' | 'refused';

const calmIcons: Partial<Record<Topic, Glyph>> = {
  pending: 'timer-sand',
  restored: 'check-circle-outline',
  nothing: 'information-outline',
};

export function StoreRemark({ on }: { on: Topic }) {
  const { t } = useTranslation('paywall');
  return (
    <Callout
      warning={!calmIcons[on]}
      icon={calmIcons[on] ?? 'alert-outline'}
      title={t(`notice.${on}.title`)}
      detail={t(`notice.${on}.detail`)}
    />
  );
}
