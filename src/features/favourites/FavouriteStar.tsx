import { useFavouriteActions, useIsFavourite } from '@state/favourites';
import { IconAction } from '@ui/IconAction';
import { useToast } from '@ui/ToastHost';
import { useTranslation } from 'react-i18next';

const PARTS = ['favourites', 'common'] as const;

export function FavouriteStar(props: { tourId: string; name: string; floating?: boolean }) {
  const { tourId, name, floating } = props;
  const { t } = useTranslation(PARTS);
  const toast = useToast();
  const { toggle } = useFavouriteActions();
  const on = useIsFavourite(tourId);
  const ink = on ? 'star' : 'caption';
  return (
    <IconAction
      icon={on ? 'star' : 'star-outline'}
      colour={floating ? undefined : ink}
      label={t('star', { name })}
      checked={on}
      floating={floating}
      onPress={() => toggle(tourId).catch(() => toast({ text: t('common:saveFailed') }))}
    />
  );
}
