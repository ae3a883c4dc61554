import { dialLink, numbersToDial } from '@core/emergency/numbers';
import { useFormat } from '@i18n/useFormat';
import { useRegion } from '@state/content/catalogue';
import { useServices } from '@state/services';
import { Icon } from '@ui/Icon';
import { themedStyles } from '@ui/look';
import { Text } from '@ui/Text';
import { useToast } from '@ui/ToastHost';
import { corner, gap, touch } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function DialButtons() {
  const { t } = useTranslation('emergency');
  const format = useFormat();
  const styles = useStyles();
  const { links } = useServices();
  const toast = useToast();
  // iOS also rejects when the user cancels its prompt, so the message names no cause.
  const dial = (number: string) =>
    links.open(dialLink(number)).catch(() => toast({ text: t('notDialled') }));
  return (
    <View style={styles.buttons}>
      <Text kind="smallBold">{t('notAlerted')}</Text>
      {numbersToDial(useRegion()).map(({ number, label }) => (
        <Touchable key={number} onPress={() => dial(number)} style={styles.button}>
          <Icon name="phone" size={28} colour="onDanger" />
          <View style={styles.words}>
            <Text kind="value" colour="onDanger">
              {t('call', { number })}
            </Text>
            <Text kind="small" colour="onDanger">
              {label ? format.bookText(label) : t('european')}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  buttons: { gap: gap.s },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.m,
    minHeight: touch.gloved,
    paddingHorizontal: gap.l,
    paddingVertical: gap.s,
    borderRadius: corner.l,
    backgroundColor: colours.dangerFill,
  },
  words: { flex: 1 },
}));
