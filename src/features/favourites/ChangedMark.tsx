import { useFavouriteChanged } from '@state/favourites';
import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { useTranslation } from 'react-i18next';

function Mark() {
  const { t } = useTranslation('favourites');
  return (
    <Text kind="caption" colour="accent">
      <Icon name="pencil" size={14} colour="accent" /> {t('changed')}
    </Text>
  );
}

/** Marks a favourite that the guide has changed, until it is opened. */
export function ChangedMark({ tourId }: { tourId: string }) {
  return useFavouriteChanged(tourId) ? <Mark /> : null;
}
