import { Card } from '@ui/Card';
import { Text } from '@ui/Text';
import { TextAction } from '@ui/TextAction';
import { gap } from '@ui/tokens';
import { Linking, StyleSheet, View } from 'react-native';
import { useHandedOver } from './handOver';

/** Stands where a phone would show its share sheet, dialler or maps app. */
export function HandedOver() {
  const handed = useHandedOver();
  if (!handed) return null;
  return (
    <Card slate role="dialog" aria-label={handed.to} style={styles.sheet}>
      <Text kind="label" colour="onSlateCaption">
        {handed.to}
      </Text>
      <Text kind="small" colour="onSlate" selectable>
        {handed.text}
      </Text>
      <View style={styles.actions}>
        {handed.text.startsWith('https://') && (
          <TextAction
            label="Open"
            role="link"
            colour="onSlate"
            onPress={() => Linking.openURL(handed.text)}
          />
        )}
        <TextAction
          label="Done"
          colour="onSlate"
          onPress={() => useHandedOver.setState(null, true)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', left: gap.s, right: gap.s, top: gap.s, paddingBottom: 0 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: gap.l },
});
