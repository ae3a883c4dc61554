import type { Preferences } from '@core/preferences';
import { usePreference, useSetPreferences } from '@state/preferences';
import { useServices } from '@state/services';
import { ActionRow, ToggleRow } from '@ui/ActionRow';
import { RowGroup } from '@ui/RowGroup';
import { Screen } from '@ui/Screen';
import { ScrollColumn } from '@ui/ScrollColumn';
import { Section } from '@ui/Section';
import { Segments } from '@ui/Segments';
import { useToast } from '@ui/ToastHost';
import { gap } from '@ui/tokens';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflinePanel } from './OfflinePanel';
import { SubscriptionPanel } from './SubscriptionPanel';

/** Each in its own language, so that anyone finds the way back. */
const LANGUAGE_NAMES = [
  { value: 'de', label: 'Deutsch' },
  { value: 'en', label: 'English' },
] as const;

function PreferenceSections() {
  const { t } = useTranslation(['settings', 'common']);
  const toast = useToast();
  const setPreferences = useSetPreferences();
  const language = usePreference('language');
  const preferOfflineMap = usePreference('preferOfflineMap');
  const hasOnlineMap = useServices().views.GoogleMap !== null;

  async function save(changes: Partial<Preferences>) {
    if (!(await setPreferences(changes))) toast({ text: t('common:saveFailed') });
  }

  return (
    <Section title={t('preferences')}>
      <RowGroup>
        <View>
          <ActionRow icon="translate" title={t('language')} />
          <View style={styles.language}>
            <Segments
              label={t('language')}
              options={LANGUAGE_NAMES}
              value={language}
              onChange={(next) => save({ language: next })}
            />
          </View>
        </View>
        <ActionRow icon="ruler" title={t('units')} description={t('metric')} />
        {hasOnlineMap && (
          <ToggleRow
            icon="map-outline"
            title={t('common:offlineMap.always')}
            description={t('common:offlineMap.detail')}
            on={preferOfflineMap}
            onChange={(on) => save({ preferOfflineMap: on })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function PageSections() {
  const { t } = useTranslation(['settings', 'common']);
  const { navigate } = useRouter();
  return (
    <>
      <Section title={t('safety')}>
        <RowGroup>
          <ActionRow
            icon="alert-outline"
            title={t('safetyNotice')}
            onPress={() => navigate('/safety')}
          />
          <ActionRow
            icon="phone-alert-outline"
            iconColour="danger"
            title={t('common:emergency')}
            onPress={() => navigate('/emergency')}
          />
        </RowGroup>
      </Section>
      <Section title="Firnspur">
        <RowGroup>
          <ActionRow
            icon="information-outline"
            title={t('about.title')}
            description={t('about.row')}
            onPress={() => navigate('/about')}
          />
          <ActionRow
            icon="shield-lock-outline"
            title={t('privacy.title')}
            description={t('privacy.row')}
            onPress={() => navigate('/privacy')}
          />
        </RowGroup>
      </Section>
    </>
  );
}

export function SettingsTab() {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Screen title={t('common:tabs.settings')}>
      <ScrollColumn>
        <Section title={t('offline.title')}>
          <OfflinePanel />
        </Section>
        <Section title={t('subscription.title')}>
          <SubscriptionPanel />
        </Section>
        <PreferenceSections />
        <PageSections />
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ language: { paddingHorizontal: gap.l, paddingBottom: gap.l } });
