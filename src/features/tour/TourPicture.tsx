import type { Tour } from '@core/content/tour';
import { Isolines } from '@ui/Isolines';
import { themedStyles } from '@ui/look';
import { Text } from '@ui/Text';
import { corner, gap } from '@ui/tokens';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface ShownProps {
  summit: string;
  photo: NonNullable<Tour['photo']>;
  address: string;
}

function Credited({ summit, photo: { isDrawn, credit }, address }: ShownProps) {
  const { t } = useTranslation('tour', { keyPrefix: 'picture' });
  const styles = useStyles();
  const [lost, setLost] = useState(false);
  const caption = isDrawn ? t('drawn') : credit ? t('credit', { credit }) : null;
  if (lost) return null;
  return (
    <>
      <Image
        source={{ uri: address }}
        accessible
        accessibilityLabel={t(isDrawn ? 'drawing' : 'photo', { summit })}
        // A copy on disk would outlive "Delete offline data".
        cachePolicy="memory"
        onError={() => setLost(true)}
        style={styles.image}
      />
      {caption && (
        <Text kind="tag" colour="onSlate" style={styles.credit}>
          {caption}
        </Text>
      )}
    </>
  );
}

/** Keeps its place while the tour is being read, and shows contours where the file was lost. */
export function TourPicture({ tour, address }: { tour?: Tour; address?: string | null }) {
  return (
    <View style={useStyles().frame}>
      <Isolines at="centre" />
      {tour?.photo && address && (
        <Credited key={address} summit={tour.summit} photo={tour.photo} address={address} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { aspectRatio: 4 / 3, overflow: 'hidden', backgroundColor: colours.well },
  image: { flex: 1 },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: gap.s,
    paddingVertical: 2,
    borderTopLeftRadius: corner.s,
    backgroundColor: colours.slate,
  },
}));
