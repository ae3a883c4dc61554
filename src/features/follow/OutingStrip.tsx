import { useListedTour } from '@state/content/catalogue';
import { column } from '@ui/column';
import { Icon } from '@ui/Icon';
import { themedStyles } from '@ui/look';
import { Text } from '@ui/Text';
import { gap, touch } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOuting } from './useOuting';

/** The way back to the tour that is being followed, above the tabs. */
export function OutingStrip() {
  const { t } = useTranslation('follow');
  const router = useRouter();
  const styles = useStyles();
  const card = useListedTour(useOuting()?.tourId)?.card;
  if (!card) return null;
  return (
    <Touchable onPress={() => router.navigate(`/follow/${card.id}`)} style={styles.strip}>
      <View style={[column, styles.content]}>
        <Icon name="navigation-variant" colour="onSlateActive" />
        <Text kind="name" colour="onSlate" numberOfLines={1} style={styles.name}>
          {t('following', { name: card.name })}
        </Text>
        <Icon name="chevron-right" colour="onSlate" />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { backgroundColor: colours.slate },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.m,
    minHeight: touch.gloved,
    paddingHorizontal: gap.l,
  },
  name: { flex: 1 },
}));
