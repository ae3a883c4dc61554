import { BrandMark } from '@ui/BrandMark';
import { Card } from '@ui/Card';
import { Icon, type Glyph } from '@ui/Icon';
import { useLargeText } from '@ui/look';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

function Benefit({ icon, text }: { icon: Glyph; text: string }) {
  const largeText = useLargeText();
  return (
    <View style={styles.row}>
      {!largeText && <Icon name={icon} size={24} colour="onSlateCaption" />}
      <Text colour="onSlate" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

export function Benefits({ tourCount, freeCount }: { tourCount: number; freeCount: number }) {
  const { t } = useTranslation('paywall');
  const largeText = useLargeText();
  return (
    <Card slate>
      <View style={[styles.row, styles.head]}>
        <Text kind="headline" colour="onSlate" role="heading" style={styles.words}>
          {t('headline')}
        </Text>
        {!largeText && <BrandMark size={56} ink="onSlate" />}
      </View>
      {tourCount > 0 && (
        <Benefit
          icon="image-filter-hdr"
          text={t('benefits.tours', { total: tourCount, free: freeCount })}
        />
      )}
      <Benefit icon="book-open-page-variant-outline" text={t('benefits.texts')} />
      <Benefit icon="map-marker-path" text={t('benefits.offline')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: gap.m },
  head: { alignItems: 'center' },
  words: { flex: 1 },
});
