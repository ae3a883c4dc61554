import { translatorFor } from '@i18n/translator';
import { useTextScale } from '@state/device';
import { usePreference } from '@state/preferences';
import { queryClientOf } from '@state/queries';
import { useServices } from '@state/services';
import { QueryClientProvider } from '@tanstack/react-query';
import { LookProvider } from '@ui/LookProvider';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export function Providers({ children }: { children: ReactNode }) {
  const language = usePreference('language');
  const translator = useMemo(() => translatorFor(language), [language]);
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClientOf(useServices())}>
        <I18nextProvider i18n={translator}>
          <LookProvider dark={useColorScheme() === 'dark'} textScale={useTextScale()}>
            {children}
          </LookProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
