import { Card } from '@ui/Card';
import { Icon, type Glyph } from '@ui/Icon';
import { useLargeText } from '@ui/look';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { BrandMark } from '@ui/BrandMark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

function Benefit({ icon, text }: { icon: Glyph; text: string }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={24} colour="accent" />
      <Text style={styles.words}>{text}</Text>
    </View>
  );
}

export function Benefits({ tourCount, freeCount }: { tourCount: number; freeCount: number }) {
  const { t } = useTranslation('paywall');
  const largeText = useLargeText();
  return (
    <Card>
      <View style={[styles.row, styles.head]}>
        <Text kind="headline" role="heading" style={styles.words}>
          {t('headline')}
        </Text>
        {!largeText && <BrandMark size={56} />}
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
