import { IconAction } from '@ui/IconAction';
import { Screen } from '@ui/Screen';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from './useGoBack';

/** A screen above the tabs, with its way back. */
export function SubScreen(props: Omit<ComponentProps<typeof Screen>, 'leading'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen
      {...props}
      leading={<IconAction icon="arrow-left" label={t('back')} onPress={goBack} />}
    />
  );
}
