import { useListedTours } from '@state/content/catalogue';
import { EmptyPanel } from '@ui/EmptyPanel';
import { PillButton } from '@ui/PillButton';
import { ScrollColumn } from '@ui/ScrollColumn';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SubScreen } from '../common/SubScreen';
import { FirstDownload } from '../list/FirstDownload';

/** Before the first download no tour is known, so a link waits for it instead of failing. */
export function MissingTour() {
  const { t } = useTranslation(['tour', 'list', 'common']);
  const router = useRouter();
  const hasCatalogue = useListedTours().length > 0;
  return (
    <SubScreen title={t('list:title')}>
      {hasCatalogue ? (
        <ScrollColumn>
          <EmptyPanel icon="sign-direction" title={t('missing.title')} detail={t('missing.detail')}>
            <PillButton label={t('common:failure.home')} onPress={() => router.dismissTo('/')} />
          </EmptyPanel>
        </ScrollColumn>
      ) : (
        <FirstDownload />
      )}
    </SubScreen>
  );
}
