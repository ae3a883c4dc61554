import { isRunning } from '@core/sync/status';
import { useRegion } from '@state/content/catalogue';
import { useOnline } from '@state/device';
import { useLiveFix, useLocationAccess } from '@state/position';
import { useOfflineState, useSyncActions, useSyncStatus } from '@state/sync/syncHooks';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from './Banner';
import { useFixAge } from './useFixAge';

/** What the user must know in order to trust, or not to trust, what the map shows. */
export function Banners({ offlineView }: { offlineView: boolean }) {
  const { t } = useTranslation(['map', 'common']);
  const online = useOnline();
  const region = useRegion();
  const mapAbsent = useOfflineState().map === 'absent' || !region;
  const { shortfall, remedy } = useLocationAccess();
  return (
    <>
      {!online && <Banner icon="cloud-off-outline" text={t('offline')} />}
      {online && offlineView && mapAbsent && <DownloadBanner />}
      {shortfall && (
        <Banner
          icon="map-marker-off-outline"
          text={t(`common:location.${shortfall.kind}`)}
          action={{ label: t(`common:location.${shortfall.remedy}`), onPress: remedy }}
        />
      )}
      <FixBanner />
      {region?.sample && (
        <Text kind="tag" colour="caption" centred style={styles.sample}>
          {t('common:sampleEdition')}
        </Text>
      )}
    </>
  );
}

function DownloadBanner() {
  const { t } = useTranslation(['map', 'common']);
  const { phase, failure } = useSyncStatus();
  const { downloadAll } = useSyncActions();
  if (isRunning(phase)) {
    return <Banner icon="download-outline" text={t('downloading')} />;
  }
  return (
    <Banner
      icon="download-outline"
      text={t(failure ? 'downloadFailed' : 'notDownloaded')}
      action={{ label: t(failure ? 'common:retry' : 'download'), onPress: downloadAll }}
    />
  );
}

function FixBanner() {
  const { t } = useTranslation('map');
  const { access, shortfall } = useLocationAccess();
  const { fix, fresh } = useLiveFix();
  const age = useFixAge(fix);
  if (fix && !fresh) return <Banner icon="clock-alert-outline" text={t('position.old', { age })} />;
  if (fix || !access || shortfall) return null;
  return <Banner icon="crosshairs-question" text={t('position.searching')} />;
}

const styles = StyleSheet.create({ sample: { paddingVertical: gap.xs } });
