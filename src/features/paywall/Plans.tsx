import { useOnline } from '@state/device';
import { useProducts } from '@state/pro/proHooks';
import { Callout } from '@ui/Callout';
import { PillButton } from '@ui/PillButton';
import { gap } from '@ui/tokens';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Waiting } from '../common/Waiting';
import { PlanTile } from './PlanTile';
import type { StoreErrand } from './useCheckout';

interface Props {
  running: StoreErrand | null;
  onBuy(productId: string): void;
}

export function Plans({ running, onBuy }: Props) {
  const { t } = useTranslation(['paywall', 'common']);
  const { data: products = [], isFetching, refetch } = useProducts();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const online = useOnline();
  useEffect(() => {
    if (online) void refetch({ cancelRefetch: false });
  }, [online, refetch]);

  const chosen = products.find(({ id }) => id === chosenId) ?? products[0];
  if (!chosen && isFetching) return <Waiting label={t('loading')} />;
  if (!chosen) {
    return (
      <Callout
        warning
        icon="store-off-outline"
        title={t('unavailable')}
        detail={t('unavailableDetail')}
        action={{ label: t('common:retry'), onPress: refetch }}
      />
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label={t('plans')} style={styles.tiles}>
        {products.map((product) => (
          <PlanTile
            key={product.id}
            product={product}
            on={product === chosen}
            disabled={running !== null}
            onPress={() => setChosenId(product.id)}
          />
        ))}
      </View>
      <PillButton
        label={t(`buy.${chosen.period}`, { price: chosen.localisedPrice })}
        busy={running === 'purchase'}
        disabled={running !== null}
        onPress={() => onBuy(chosen.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.m } });
