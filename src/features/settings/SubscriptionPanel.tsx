import { useFormat } from '@i18n/useFormat';
import { useClock } from '@state/device';
import { useEntitlement, useProAccess } from '@state/pro/proHooks';
import { useServices } from '@state/services';
import { ActionRow } from '@ui/ActionRow';
import { RowGroup } from '@ui/RowGroup';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../common/useOpenLink';
import { manageSubscriptionUrl } from '../paywall/storeLinks';
import { StoreRemark } from '../paywall/StoreRemark';
import { useCheckout } from '../paywall/useCheckout';

function StatusRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'subscription' });
  const { moment } = useFormat();
  const access = useProAccess();
  const { state, expiresAt } = useEntitlement();
  const paidUntil = useClock((now) =>
    expiresAt !== null && Date.parse(expiresAt) > now ? Date.parse(expiresAt) : null,
  );
  if (!access.isPro) {
    return (
      <ActionRow
        icon={access.why === 'unsubscribed' ? 'book-outline' : 'lock-outline'}
        title={t(`status.${access.why}`)}
        description={t(`detail.${access.why}`)}
      />
    );
  }

  const standing = state === 'grace' ? 'grace' : 'active';
  const isSettled = standing === 'active' && paidUntil !== null;
  return (
    <ActionRow
      icon={isSettled ? 'check-decagram' : 'alert-outline'}
      iconColour={isSettled ? 'accent' : 'warning'}
      title={t(`status.${standing}`)}
      description={
        paidUntil === null
          ? t('detail.overdue', { date: moment(access.holdsUntil, 'dateTime') })
          : t(`detail.${standing}`, { date: moment(paidUntil, 'date') })
      }
    />
  );
}

export function SubscriptionPanel() {
  const { t } = useTranslation(['settings', 'common']);
  const router = useRouter();
  const openLink = useOpenLink();
  const { setup } = useServices();
  const access = useProAccess();
  const { productId } = useEntitlement();
  const { running, news, restore } = useCheckout();
  // A purchase or an expiry since the restore makes its answer untrue.
  const isOvertaken = news === (access.isPro ? 'nothing' : 'restored');
  return (
    <>
      <RowGroup>
        <StatusRow />
        {!access.isPro && (access.why === 'unsubscribed' || access.why === 'expired') && (
          <ActionRow
            icon="lock-open-variant-outline"
            iconColour="accent"
            title={t('common:pro.unlock')}
            onPress={() => router.navigate('/paywall')}
          />
        )}
        <ActionRow
          external
          icon="credit-card-outline"
          title={t('subscription.manage')}
          onPress={() => openLink(manageSubscriptionUrl(setup, productId))}
        />
        <ActionRow
          icon="restore"
          title={t('common:pro.restore')}
          description={running ? t('subscription.restoring') : undefined}
          onPress={restore}
        />
      </RowGroup>
      {news && !isOvertaken && <StoreRemark on={news} />}
    </>
  );
}
