import type { ListedTour } from '@core/content/listedTour';
import { useReadAhead } from '@state/content/tour';
import { themedStyles, useLargeText } from '@ui/look';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChangedMark } from '../favourites/ChangedMark';
import { FavouriteStar } from '../favourites/FavouriteStar';
import { NoticeLine } from '../notices/NoticeLine';
import { LockedLine } from './LockedLine';
import { THUMBNAIL_SIDE, TourThumbnail } from './TourThumbnail';
import { useTourFacts } from './useTourFacts';

interface Props {
  tour: ListedTour;
  onPress(id: string): void;
  /** A line more, such as a distance or a date. */
  note?: string;
  /** Takes the place of the star. */
  action?: ReactNode;
}

export const TourRow = memo(function TourRow({ tour, onPress, note, action }: Props) {
  const { card, locked } = tour;
  const styles = useStyles();
  const largeText = useLargeText();
  const { figures, character, spoken } = useTourFacts(card);
  const readAhead = useReadAhead(tour);
  return (
    <View style={styles.row}>
      <Touchable onPressIn={readAhead} onPress={() => onPress(card.id)} style={styles.opener}>
        <View style={styles.words}>
          <Text kind="name">{card.name}</Text>
          {/* A phone would flatten this view away, and its label with it. */}
          <View collapsable={false} role="group" aria-label={spoken}>
            <Text aria-hidden kind="small">
              {figures}
            </Text>
            <Text aria-hidden kind="caption">
              {character}
            </Text>
          </View>
          {note !== undefined && <Text kind="caption">{note}</Text>}
          {largeText && locked && <LockedLine />}
          <NoticeLine tourId={card.id} />
          <ChangedMark tourId={card.id} />
        </View>
        {!largeText && <TourThumbnail tourId={card.id} locked={locked} />}
      </Touchable>
      {action ?? <FavouriteStar tourId={card.id} name={card.name} />}
      <View style={[styles.divider, !largeText && styles.inset]} />
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: gap.xs },
  opener: {
    flex: 1,
    // The picture stands first, but a screen reader should start with the name.
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: gap.m,
    minHeight: 76,
    paddingLeft: gap.l,
    paddingVertical: 9,
  },
  words: { flex: 1 },
  divider: {
    position: 'absolute',
    left: gap.l,
    right: 0,
    bottom: 0,
    height: 1,
    opacity: 0.6,
    backgroundColor: colours.hairline,
  },
  inset: { left: gap.l + THUMBNAIL_SIDE + gap.m },
}));
