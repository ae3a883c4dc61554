import { ActionRow } from '@ui/ActionRow';
import { Card } from '@ui/Card';
import { Text } from '@ui/Text';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

export function SafetyNotice() {
  const { t } = useTranslation('welcome', { keyPrefix: 'safety' });
  return (
    <>
      <Text>{t('lead')}</Text>
      <Card flush>
        <ActionRow
          icon="landslide-outline"
          title={t('bulletin')}
          description={t('bulletinDetail')}
        />
        <Divider />
        <ActionRow icon="shovel" title={t('gear')} description={t('gearDetail')} />
        <Divider />
        <ActionRow icon="cellphone-wireless" title={t('phone')} description={t('phoneDetail')} />
      </Card>
    </>
  );
}
