import { useFormat } from '@i18n/useFormat';
import { useRegion } from '@state/content/catalogue';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubScreen } from '../common/SubScreen';
import { NoGuidebookYet } from '../download/NoGuidebookYet';
import { BulletinPage } from './BulletinPage';

export function BulletinScreen() {
  const { t } = useTranslation('bulletin');
  const { bookText } = useFormat();
  const region = useRegion();
  const [attempt, setAttempt] = useState(0);
  return (
    <SubScreen title={t('title')}>
      {region ? (
        <BulletinPage
          key={attempt}
          url={bookText(region.bulletinUrl)}
          onReload={() => setAttempt(attempt + 1)}
        />
      ) : (
        <NoGuidebookYet />
      )}
    </SubScreen>
  );
}
