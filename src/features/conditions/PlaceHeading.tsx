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
  /** Makes it a button. */
  onChange?(): void;
}

/** Heads the dark card with the place and altitude that the forecast is for. */
export function PlaceHeading({ tourName, altitudeM, onChange }: Props) {
  const { t } = useTranslation('conditions');
  const styles = useStyles();
  const altitude = useFormat().metres(altitudeM);
  const name = tourName ?? t('centre');
  const height = t(tourName === null ? 'forCentre' : 'forSummit', { altitude });
  const words = (
    <>
      <Text kind="value" colour="onSlate">
        {name}
      </Text>
      <Text kind="small" colour="onSlateCaption">
        {height}
      </Text>
    </>
  );
  if (!onChange) return <View>{words}</View>;
  return (
    <Touchable
      aria-label={`${name}. ${height}. ${t('changePlace')}`}
      onPress={() => onChange()}
      style={styles.row}
    >
      <View style={styles.words}>{words}</View>
      <View style={styles.disc}>
        <Icon name="magnify" colour="onSlate" />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.s, minHeight: touch.least },
  words: { flex: 1 },
  disc: { padding: 6, borderRadius: corner.pill, borderWidth: 1, borderColor: colours.outline },
}));
