import { SearchField } from '@ui/SearchField';
import { useTranslation } from 'react-i18next';

export function TourSearch(props: { value: string; onChange(text: string): void }) {
  const { t } = useTranslation();
  return <SearchField label={t('search.label')} clearLabel={t('search.clear')} {...props} />;
}
