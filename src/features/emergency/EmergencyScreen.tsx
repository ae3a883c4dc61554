import { useLiveFix, useLocationAccess } from '@state/position';
import { Callout } from '@ui/Callout';
import { ScrollColumn } from '@ui/ScrollColumn';
import { useTranslation } from 'react-i18next';
import { SubScreen } from '../common/SubScreen';
import { Advice } from './Advice';
import { DialButtons } from './DialButtons';
import { PositionCard } from './PositionCard';

function Position() {
  const { t } = useTranslation(['emergency', 'common']);
  const { shortfall, remedy } = useLocationAccess();
  const { fix, fresh } = useLiveFix();
  return (
    <>
      {shortfall && (
        <Callout
          warning
          icon="map-marker-off-outline"
          title={
            shortfall.kind === 'unasked' ? t('noPosition') : t(`common:location.${shortfall.kind}`)
          }
          action={{ label: t(`common:location.${shortfall.remedy}`), onPress: remedy }}
        />
      )}
      {fix && <PositionCard fix={fix} fresh={fresh} />}
      {!fix && !shortfall && (
        <Callout icon="crosshairs-question" title={t('searching')} detail={t('searchingDetail')} />
      )}
    </>
  );
}

/** Free, and needs neither a network nor a guidebook. */
export function EmergencyScreen() {
  const { t } = useTranslation();
  return (
    <SubScreen title={t('emergency')}>
      <ScrollColumn>
        <DialButtons />
        <Position />
        <Advice />
      </ScrollColumn>
    </SubScreen>
  );
}
