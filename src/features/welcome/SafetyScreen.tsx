import { ScrollColumn } from '@ui/ScrollColumn';
import { useTranslation } from 'react-i18next';
import { SubScreen } from '../common/SubScreen';
import { SafetyNotice } from './SafetyNotice';

export function SafetyScreen() {
  const { t } = useTranslation('welcome');
  return (
    <SubScreen title={t('safety.title')}>
      <ScrollColumn>
        <SafetyNotice />
      </ScrollColumn>
    </SubScreen>
  );
}
