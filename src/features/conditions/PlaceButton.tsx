import { useFormat } from '@i18n/useFormat';
import { Icon } from '@ui/Icon';
import { themedStyles } from '@ui/look';
import { Text } from '@ui/Text';
import { corner, gap, touch } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  tourName: string | null;
  altitudeM: number;
  onPress(): void;
}

/** Heads the dark card with the place and altitude that the forecast is for. */
export function PlaceButton({ tourName, altitudeM, onPress }: Props) {
  const { t } = useTranslation('conditions');
  const styles = useStyles();
  const altitude = useFormat().metres(altitudeM);
  const name = tourName ?? t('centre');
  const height = t(tourName === null ? 'forCentre' : 'forSummit', { altitude });
  return (
    <Touchable
      aria-label={`${name}. ${height}. ${t('changePlace')}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text kind="value" colour="onSlate">
          {name}
        </Text>
        <Text kind="small" colour="onSlateCaption">
          {height}
        </Text>
      </View>
      <View style={styles.disc}>
        <Icon name="chevron-down" colour="onSlate" />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.s, minHeight: touch.least },
  words: { flex: 1 },
  disc: { padding: 6, borderRadius: corner.pill, borderWidth: 1, borderColor: colours.outline },
}));
