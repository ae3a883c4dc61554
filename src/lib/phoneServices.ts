import type { AppSetup } from '@core/services/services';
import { Linking } from 'react-native';
import { BulletinWebView } from './bulletin/BulletinWebView';
import { documentFiles } from './documentFiles';
import { GoogleSceneView } from './map/GoogleSceneView';
import { LibreSceneView } from './map/LibreSceneView';
import { portableServices } from './portableServices';
import { shareSheet } from './shareSheet';

/** Everything but billing. Google's view crashes on Android without a key, so it is left out then. */
export const phoneServices = (setup: AppSetup, hasGoogleKey: boolean) => ({
  ...portableServices(),
  setup,
  files: documentFiles,
  sharing: shareSheet,
  links: {
    open: async (url: string) => void (await Linking.openURL(url)),
    openSystemSettings: () => Linking.openSettings(),
  },
  views: {
    GoogleMap: hasGoogleKey ? GoogleSceneView : null,
    OfflineMap: LibreSceneView,
    Bulletin: BulletinWebView,
  },
});
