import { Card } from '@ui/Card';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const FOR_THE_DISPATCHER = ['where', 'what', 'howMany', 'weather', 'who'] as const;

export function Advice() {
  const { t } = useTranslation('emergency');
  return (
    <>
      <Section title={t('dispatcher.title')}>
        <Card role="list">
          {FOR_THE_DISPATCHER.map((point, at) => (
            <View key={point} role="listitem" style={styles.point}>
              <View>
                <Text colour="caption">{at + 1}</Text>
              </View>
              <Text>{t(`dispatcher.${point}`)}</Text>
            </View>
          ))}
        </Card>
      </Section>
      <Section title={t('noSignal.title')}>
        <Text>{t('noSignal.retry')}</Text>
        <Card>
          <Text kind="name">{t('noSignal.distress')}</Text>
          <Text>{t('noSignal.distressDetail')}</Text>
          <Text colour="caption">{t('noSignal.answer')}</Text>
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ point: { flexDirection: 'row', gap: gap.m } });
