import { TOUR_ORDERS, type TourOrder } from '@core/list/tourOrder';
import { useLocationAccess } from '@state/position';
import { ChoiceRow } from '@ui/ActionRow';
import { Callout } from '@ui/Callout';
import { Card } from '@ui/Card';
import { Icon, type Glyph } from '@ui/Icon';
import { useLargeText } from '@ui/look';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';
import { gap, touch } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

interface Props {
  order: TourOrder;
  hasPosition: boolean;
  onChoose(order: TourOrder): void;
}

const GLYPHS: Record<TourOrder, Glyph> = {
  name: 'sort-alphabetical-ascending',
  leastAscent: 'sort-ascending',
  mostAscent: 'sort-descending',
  distance: 'map-marker-distance',
};

function LocationHint() {
  const { t } = useTranslation('common', { keyPrefix: 'location' });
  const { shortfall, remedy } = useLocationAccess();
  if (!shortfall) return null;
  return (
    <Callout
      icon="map-marker-off-outline"
      title={t(shortfall.kind)}
      action={{ label: t(shortfall.remedy), onPress: remedy }}
    />
  );
}

export const OrderChooser = memo(function OrderChooser({ order, hasPosition, onChoose }: Props) {
  const { t } = useTranslation(['list', 'common']);
  const largeText = useLargeText();
  const [open, setOpen] = useState(false);
  const name = t(`order.${order}`);
  return (
    <>
      <Touchable
        aria-label={t('order.button', { order: name })}
        style={styles.button}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <Icon name={GLYPHS[order]} />
        {!largeText && <Text kind="name">{name}</Text>}
      </Touchable>
      <Sheet
        open={open}
        title={t('order.title')}
        closeLabel={t('common:close')}
        onClose={() => setOpen(false)}
      >
        <Card flush role="radiogroup" aria-label={t('order.title')}>
          {TOUR_ORDERS.map((option) => {
            const disabled = option === 'distance' && !hasPosition;
            return (
              <ChoiceRow
                key={option}
                icon={GLYPHS[option]}
                title={t(`order.${option}`)}
                description={t(`orderDetail.${disabled ? 'noPosition' : option}`)}
                on={option === order}
                disabled={disabled}
                onPress={() => {
                  onChoose(option);
                  setOpen(false);
                }}
              />
            );
          })}
        </Card>
        {!hasPosition && <LocationHint />}
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.xs,
    minHeight: touch.least,
    minWidth: touch.least,
    paddingHorizontal: gap.m,
  },
});
