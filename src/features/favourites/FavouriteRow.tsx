import type { Favourite } from '@core/content/favourite';
import { useFormat } from '@i18n/useFormat';
import { useListedTour } from '@state/content/catalogue';
import { useFavouriteActions } from '@state/favourites';
import { Icon } from '@ui/Icon';
import { IconAction } from '@ui/IconAction';
import { themedStyles } from '@ui/look';
import { Text } from '@ui/Text';
import { useToast } from '@ui/ToastHost';
import { gap } from '@ui/tokens';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useOpenTour } from '../common/useOpenTour';
import { TourRow } from '../list/TourRow';

const REMOVING_SWIPE = 96;

function useRemoval(favourite: Favourite) {
  const { t } = useTranslation(['favourites', 'common']);
  const toast = useToast();
  const { remove, putBack } = useFavouriteActions();
  const failed = () => toast({ text: t('common:saveFailed') });
  const undo = { label: t('undo'), onPress: () => putBack(favourite).catch(failed) };
  return (name: string) =>
    remove(favourite.tourId).then(
      () => toast({ text: t('removed', { name }), action: undo }),
      failed,
    );
}

function Underside() {
  const { t } = useTranslation('favourites');
  return (
    <View aria-hidden style={useStyles().underside}>
      <Icon name="star-off-outline" colour="onPrimary" />
      <Text kind="name" colour="onPrimary">
        {t('remove')}
      </Text>
    </View>
  );
}

export const FavouriteRow = memo(function FavouriteRow({ favourite }: { favourite: Favourite }) {
  const { t } = useTranslation('favourites');
  const format = useFormat();
  const styles = useStyles();
  const openTour = useOpenTour();
  const remove = useRemoval(favourite);
  const tour = useListedTour(favourite.tourId);
  // A swipe with a mouse ends in a click on the row, which must not open the tour.
  const swiping = useRef(false);
  if (!tour) return null;

  const { name } = tour.card;
  return (
    <Swipeable
      renderRightActions={() => <Underside />}
      rightThreshold={REMOVING_SWIPE}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      // With reduced motion the row closes at once, before that click arrives.
      onSwipeableClose={() => setTimeout(() => (swiping.current = false))}
      onSwipeableOpen={() => remove(name)}
      childrenContainerStyle={styles.face}
    >
      <TourRow
        tour={tour}
        note={t('added', { date: format.moment(Date.parse(favourite.addedAt), 'date') })}
        onPress={(id) => swiping.current || openTour(id)}
        action={
          <IconAction
            icon="star"
            colour="star"
            label={t('removeNamed', { name })}
            onPress={() => swiping.current || remove(name)}
          />
        }
      />
    </Swipeable>
  );
});

const useStyles = themedStyles((colours) => ({
  face: { backgroundColor: colours.ground },
  underside: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: gap.s,
    paddingHorizontal: gap.l,
    backgroundColor: colours.primary,
  },
}));
