import { ScrollColumn } from '@ui/ScrollColumn';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmergencyLink } from '../common/EmergencyLink';
import { RidgeBanner } from './RidgeBanner';

interface Props {
  step: 1 | 2;
  title: string;
  actions: ReactNode;
  children: ReactNode;
}

/** The buttons scroll with the text, so that no size of text can push them out of reach. */
export function WelcomeStep({ step, title, actions, children }: Props) {
  const { t } = useTranslation('welcome');
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <ScrollColumn>
        <RidgeBanner />
        <View>
          <Text kind="label">{t('step', { step, steps: 2 })}</Text>
          <Text kind="title" role="heading">
            {title}
          </Text>
        </View>
        {children}
        <View style={styles.actions}>
          {actions}
          <EmergencyLink />
        </View>
      </ScrollColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: gap.s },
});
