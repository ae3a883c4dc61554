import { useListedTours } from '@state/content/catalogue';
import { Screen } from '@ui/Screen';
import { useTranslation } from 'react-i18next';
import { FirstDownload } from './FirstDownload';
import { TourCatalogue } from './TourCatalogue';

export function TourListScreen() {
  const { t } = useTranslation('list');
  const tours = useListedTours();
  if (tours.length > 0) return <TourCatalogue tours={tours} />;
  return (
    <Screen title={t('title')}>
      <FirstDownload />
    </Screen>
  );
}
