import { usePreference, useSetPreferences } from '@state/preferences';
import { useServices } from '@state/services';
import { IconAction } from '@ui/IconAction';
import { themedStyles } from '@ui/look';
import { useToast } from '@ui/ToastHost';
import { corner } from '@ui/tokens';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function KeepAwakeSwitch() {
  const { t } = useTranslation('follow');
  const { keepAwake } = useServices();
  const styles = useStyles();
  const toast = useToast();
  const on = usePreference('keepAwake');
  const setPreferences = useSetPreferences();
  useFocusEffect(useCallback(() => (on ? keepAwake() : undefined), [on, keepAwake]));

  function toggle() {
    void setPreferences({ keepAwake: !on });
    toast({ text: t(on ? 'sleeps' : 'staysOn') });
  }

  return (
    <View style={[styles.disc, on && styles.on]}>
      <IconAction
        size="gloved"
        icon={on ? 'lightbulb-on' : 'lightbulb-outline'}
        label={t('keepAwake')}
        checked={on}
        onPress={toggle}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  disc: { borderRadius: corner.pill, backgroundColor: colours.well },
  on: { backgroundColor: colours.selection },
}));
