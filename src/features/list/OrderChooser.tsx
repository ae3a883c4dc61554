import { TOUR_ORDERS, type TourOrder } from '@core/list/tourOrder';
import { useLocationAccess } from '@state/position';
import { ChoiceRow } from '@ui/ActionRow';
import { Callout } from '@ui/Callout';
import type { Glyph } from '@ui/Icon';
import { IconAction } from '@ui/IconAction';
import { RowGroup } from '@ui/RowGroup';
import { Sheet } from '@ui/Sheet';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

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
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconAction
        icon={GLYPHS[order]}
        label={t('order.button', { order: t(`order.${order}`) })}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <Sheet
        open={open}
        title={t('order.title')}
        closeLabel={t('common:close')}
        onClose={() => setOpen(false)}
      >
        <RowGroup role="radiogroup" aria-label={t('order.title')}>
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
        </RowGroup>
        {!hasPosition && <LocationHint />}
      </Sheet>
    </>
  );
});
