import type { Product } from '@core/pro/billing';
import { Icon } from '@ui/Icon';
import { themedStyles, useLargeText } from '@ui/look';
import { Text } from '@ui/Text';
import { corner, gap } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  product: Product;
  on: boolean;
  disabled: boolean;
  onPress(): void;
}

export function PlanTile({ product: { period, localisedPrice }, on, disabled, onPress }: Props) {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <Touchable
      role="radio"
      aria-checked={on}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tile, !largeText && styles.share, on && styles.on]}
    >
      <View style={styles.name}>
        <Text kind="name">{t(`plan.${period}`)}</Text>
        <Icon name={on ? 'check-circle' : 'radiobox-blank'} colour={on ? 'accent' : 'caption'} />
      </View>
      <Text kind="headline">{localisedPrice}</Text>
      <Text kind="small">{t(`per.${period}`)}</Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  tile: {
    flexGrow: 1,
    minWidth: '100%',
    padding: gap.m,
    borderRadius: corner.l,
    borderWidth: 2,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  // Side by side where both prices fit, and one below the other where they do not.
  share: { minWidth: '45%' },
  on: { borderColor: colours.accent, backgroundColor: colours.selection },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: gap.s,
  },
}));
