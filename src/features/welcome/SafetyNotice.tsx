import { ActionRow } from '@ui/ActionRow';
import { RowGroup } from '@ui/RowGroup';
import { Text } from '@ui/Text';
import { useTranslation } from 'react-i18next';

export function SafetyNotice() {
  const { t } = useTranslation('welcome', { keyPrefix: 'safety' });
  return (
    <>
      <Text>{t('lead')}</Text>
      <RowGroup>
        <ActionRow
          icon="landslide-outline"
          title={t('bulletin')}
          description={t('bulletinDetail')}
        />
        <ActionRow icon="shovel" title={t('gear')} description={t('gearDetail')} />
        <ActionRow icon="cellphone-wireless" title={t('phone')} description={t('phoneDetail')} />
      </RowGroup>
    </>
  );
}
