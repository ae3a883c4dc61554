import { useLocationAccess } from '@state/position';
import { usePreference, useSetPreferences } from '@state/preferences';
import { ActionRow } from '@ui/ActionRow';
import { PillButton } from '@ui/PillButton';
import { RowGroup } from '@ui/RowGroup';
import { Text } from '@ui/Text';
import { TextAction } from '@ui/TextAction';
import { useTranslation } from 'react-i18next';
import { useBusy } from '../common/useBusy';
import { SafetyNotice } from './SafetyNotice';
import { WelcomeStep } from './WelcomeStep';

function SafetyStep() {
  const { t } = useTranslation('welcome', { keyPrefix: 'safety' });
  const setPreferences = useSetPreferences();
  const accept = () => setPreferences({ safetyNoticeSeen: true });
  return (
    <WelcomeStep
      step={1}
      title={t('title')}
      actions={<PillButton label={t('accept')} onPress={accept} />}
    >
      <SafetyNotice />
    </WelcomeStep>
  );
}

function LocationStep() {
  const { t } = useTranslation('welcome', { keyPrefix: 'location' });
  const { request } = useLocationAccess();
  const setPreferences = useSetPreferences();
  const finish = () => setPreferences({ locationPrompted: true });
  const [asking, ask] = useBusy(() => request().then(finish));

  return (
    <WelcomeStep
      step={2}
      title={t('title')}
      actions={
        <>
          {/* Above the main button, so that a double tap on the last step cannot skip this one. */}
          <TextAction centred label={t('skip')} onPress={finish} />
          <PillButton label={t('allow')} disabled={asking} onPress={ask} />
        </>
      }
    >
      <Text>{t('lead')}</Text>
      <RowGroup>
        <ActionRow icon="crosshairs-gps" title={t('map')} description={t('mapDetail')} />
        <ActionRow icon="phone-outline" title={t('emergency')} description={t('emergencyDetail')} />
        <ActionRow icon="cellphone-lock" title={t('privacy')} description={t('privacyDetail')} />
      </RowGroup>
    </WelcomeStep>
  );
}

export function WelcomeScreen() {
  return usePreference('safetyNoticeSeen') ? <LocationStep /> : <SafetyStep />;
}
