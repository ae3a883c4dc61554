import { useRegion } from '@state/catalogue';
import { useOnline } from '@state/device';
import { useLiveFix, useLocationAccess } from '@state/position';
import { useOfflineState, useSyncActions, useSyncStatus } from '@state/sync';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from './Banner';
import { Plate } from './Plate';
import { useFixAge } from './useFixAge';

/** What the user must know in order to trust, or not to trust, what the map shows. */
export function Banners({ offlineView, compact }: { offlineView: boolean; compact: boolean }) {
  const { t } = useTranslation(['map', 'common']);
  const online = useOnline();
  const sample = useRegion()?.sample;
  const mapAbsent = useOfflineState().map === 'absent';
  const { shortfall, remedy } = useLocationAccess();
  return (
    <View style={styles.stack}>
      {!online && <Banner compact={compact} icon="cloud-off-outline" text={t('offline')} />}
      {online && offlineView && mapAbsent && <DownloadBanner compact={compact} />}
      {shortfall && (
        <Banner
          compact={compact}
          icon="map-marker-off-outline"
          text={t(`shortfall.${shortfall.kind}`)}
          action={{ label: t(`shortfall.${shortfall.remedy}`), onPress: remedy }}
        />
      )}
      <FixBanner compact={compact} />
      {sample && (
        <Plate style={styles.sample}>
          <Text kind="tag" colour="caption" centred>
            {t('common:sampleEdition')}
          </Text>
        </Plate>
      )}
    </View>
  );
}

function DownloadBanner({ compact }: { compact: boolean }) {
  const { t } = useTranslation(['map', 'common']);
  const { phase, failure } = useSyncStatus();
  const { downloadAll } = useSyncActions();
  if (phase !== 'idle' && phase !== 'cancelled') {
    return <Banner compact={compact} icon="download-outline" text={t('downloading')} />;
  }
  return (
    <Banner
      compact={compact}
      icon="download-outline"
      text={t(failure ? 'downloadFailed' : 'notDownloaded')}
      action={{ label: t(failure ? 'common:retry' : 'download'), onPress: downloadAll }}
    />
  );
}

function FixBanner({ compact }: { compact: boolean }) {
  const { t } = useTranslation('map');
  const { access, shortfall } = useLocationAccess();
  const { fix, fresh } = useLiveFix();
  const age = useFixAge(fix);
  if (fix)
    return (
      !fresh && (
        <Banner compact={compact} icon="clock-alert-outline" text={t('position.old', { age })} />
      )
    );
  return (
    access &&
    !shortfall && (
      <Banner compact={compact} icon="crosshairs-question" text={t('position.searching')} />
    )
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, maxWidth: 340, gap: gap.xs, pointerEvents: 'box-none' },
  sample: { alignSelf: 'center' },
});
