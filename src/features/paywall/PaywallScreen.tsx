import { useProAccess } from '@state/pro/proHooks';
import { EmptyPanel } from '@ui/EmptyPanel';
import { IconAction } from '@ui/IconAction';
import { Screen } from '@ui/Screen';
import { ScrollColumn } from '@ui/ScrollColumn';
import { useToast } from '@ui/ToastHost';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../common/useGoBack';
import { Offer } from './Offer';

/** Returns to where the user came from, whether a purchase, a restore or a late approval did it. */
function useLeaveOnUnlock(isPro: boolean): void {
  const { t } = useTranslation('paywall');
  const goBack = useGoBack();
  const toast = useToast();
  const inView = useIsFocused();
  const wasLocked = useRef(false);
  useEffect(() => {
    if (!inView) return;
    if (isPro && wasLocked.current) {
      toast({ text: t('active') });
      goBack();
    }
    wasLocked.current = !isPro;
  }, [isPro, inView, goBack, toast, t]);
}

export function PaywallScreen() {
  const { t } = useTranslation(['paywall', 'common']);
  const goBack = useGoBack();
  const access = useProAccess();
  useLeaveOnUnlock(access.isPro);
  return (
    <Screen
      title={t('title')}
      actions={<IconAction icon="close" label={t('common:close')} onPress={goBack} />}
    >
      <ScrollColumn>
        {access.isPro ? (
          <EmptyPanel title={t('active')} detail={t('activeDetail')} />
        ) : (
          <Offer why={access.why} />
        )}
      </ScrollColumn>
    </Screen>
  );
}
