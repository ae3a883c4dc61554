import { useRegion } from '@state/content/catalogue';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';
import { touch } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Plate } from './Plate';

export function CreditsChip() {
  const { t } = useTranslation(['map', 'common']);
  const credits = useRegion()?.credits ?? [];
  const [open, setOpen] = useState(false);
  if (credits.length === 0) return null;
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.target}>
        <Plate>
          <Text kind="tag" colour="caption">
            {t('credits')}
          </Text>
        </Plate>
      </Touchable>
      <Sheet
        open={open}
        title={t('creditsTitle')}
        closeLabel={t('common:close')}
        onClose={() => setOpen(false)}
      >
        {credits.map((credit) => (
          <Text key={credit}>{credit}</Text>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touch.least, justifyContent: 'flex-end' },
});
