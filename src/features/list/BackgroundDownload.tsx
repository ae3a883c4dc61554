import { isPassing } from '@core/sync/failure';
import { useOfflineState, useSyncStatus } from '@state/sync/syncHooks';
import { gap } from '@ui/tokens';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DownloadStatus } from '../download/DownloadStatus';

/** Having no signal is normal in the mountains, so it is told only while something is missing. */
export const BackgroundDownload = memo(function BackgroundDownload() {
  const { phase, failure } = useSyncStatus();
  const { complete } = useOfflineState();
  const running = phase === 'downloading' || phase === 'installing';
  const harmless = !failure || failure.kind === 'offline' || (complete && isPassing(failure));
  if (!running && harmless) return null;
  return (
    <View style={styles.status}>
      <DownloadStatus />
    </View>
  );
});

const styles = StyleSheet.create({ status: { paddingVertical: gap.s } });
