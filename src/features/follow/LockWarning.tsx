import { useFormat } from '@i18n/useFormat';
import { EmptyPanel } from '@ui/EmptyPanel';
import { PillButton } from '@ui/PillButton';
import { ScrollColumn } from '@ui/ScrollColumn';
import { useTranslation } from 'react-i18next';
import { SubScreen } from '../common/SubScreen';

export function LockWarning({ holdsUntil, onStart }: { holdsUntil: number; onStart(): void }) {
  const { t } = useTranslation('follow');
  const moment = useFormat().moment(holdsUntil, 'dateTime');
  return (
    <SubScreen title={t('title')}>
      <ScrollColumn>
        <EmptyPanel
          icon="lock-clock"
          title={t('mayLock.title')}
          detail={t('mayLock.detail', { moment })}
        >
          <PillButton size="gloved" label={t('mayLock.start')} onPress={onStart} />
        </EmptyPanel>
      </ScrollColumn>
    </SubScreen>
  );
}
