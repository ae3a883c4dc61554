import { EmptyPanel } from '@ui/EmptyPanel';
import { PillButton } from '@ui/PillButton';
import { Screen } from '@ui/Screen';
import { ScrollColumn } from '@ui/ScrollColumn';
import { useRouter, type ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

/** Takes the place of one screen that threw. The others, and the way to them, keep working. */
export function FailedScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title="Firnspur">
      <ScrollColumn>
        <EmptyPanel icon="alert-outline" title={t('failure.title')} detail={t('failure.detail')}>
          <PillButton label={t('retry')} onPress={retry} />
          <PillButton
            label={t('failure.home')}
            variant="outlined"
            onPress={() => router.navigate('/')}
          />
          <PillButton
            label={t('emergency')}
            variant="danger"
            icon="phone"
            onPress={() => router.navigate('/emergency')}
          />
        </EmptyPanel>
      </ScrollColumn>
    </Screen>
  );
}

export function UnknownLinkScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title="Firnspur">
      <ScrollColumn>
        <EmptyPanel icon="sign-direction" title={t('notFound.title')} detail={t('notFound.detail')}>
          <PillButton label={t('failure.home')} onPress={() => router.dismissTo('/')} />
        </EmptyPanel>
      </ScrollColumn>
    </Screen>
  );
}
