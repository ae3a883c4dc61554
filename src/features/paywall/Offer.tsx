import type { LockReason } from '@core/pro/access';
import { useListedTours } from '@state/content/catalogue';
import { useServices } from '@state/services';
import { PillButton } from '@ui/PillButton';
import { Text } from '@ui/Text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Benefits } from './Benefits';
import { LegalLinks } from './LegalLinks';
import { Plans } from './Plans';
import { StoreRemark } from './StoreRemark';
import { useCheckout } from './useCheckout';

export function Offer({ why }: { why: LockReason }) {
  const { t } = useTranslation('paywall');
  const { platform } = useServices().setup;
  const { running, news, buy, restore } = useCheckout();
  const tours = useListedTours();
  const freeCount = tours.filter(({ card }) => card.isFree).length;
  return (
    <>
      {(why === 'unconfirmed' || why === 'refused') && <StoreRemark on={why} />}
      <Benefits tourCount={tours.length} freeCount={freeCount} />
      <Plans running={running} onBuy={buy} />
      {news && news !== 'restored' && <StoreRemark on={news} />}
      <PillButton
        label={t('restore')}
        variant="outlined"
        busy={running === 'restore'}
        disabled={running !== null}
        onPress={restore}
      />
      <View>
        <Text kind="caption">
          {t(`renewal.${platform}`)}
          {freeCount > 0 && ` ${t('staysFree', { count: freeCount })}`}
        </Text>
        <LegalLinks />
      </View>
    </>
  );
}
