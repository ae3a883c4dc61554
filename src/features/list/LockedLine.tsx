import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { useTranslation } from 'react-i18next';

/** The lock in words, where there is no picture to carry it. */
export function LockedLine() {
  const { t } = useTranslation('list');
  return (
    <Text kind="caption">
      <Icon name="lock" size={16} colour="caption" /> {t('row.locked')}
    </Text>
  );
}
