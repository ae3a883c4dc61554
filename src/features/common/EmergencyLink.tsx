import { TextAction } from '@ui/TextAction';
import { gap } from '@ui/tokens';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

/** For the foot of a screen that stands between the user and the rest of the app. */
export function EmergencyLink() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <TextAction
      centred
      label={t('emergency')}
      colour="danger"
      style={styles.link}
      onPress={() => router.navigate('/emergency')}
    />
  );
}

const styles = StyleSheet.create({ link: { marginBottom: -gap.l } });
