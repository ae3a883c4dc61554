import { readBuildSettings } from '@lib/buildSettings';
import { portableServices } from '@lib/portableServices';
import { Root } from '@shell/Root';
import { controls } from '../controls/controls';
import { underControl } from '../controls/underControl';
import { useResolved } from '../controls/useResolved';
import { BulletinLink } from './bulletin/BulletinLink';
import { consoleHandle } from './consoleHandle';
import { keepDoubleClicksOnOneControl } from './doubleClicks';
import { browserFiles } from './files';
import { HandedOver } from './HandedOver';
import { browserLinks, browserSharing } from './handOver';
import { BrowserSceneView } from './map/BrowserSceneView';
import { OtherTabNote } from './OtherTabNote';
import { PhoneFrame } from './PhoneFrame';
import { wipeIfReinstalled } from './reinstall';
import { becomeSoleTab } from './soleTab';
import { StillPublishing } from './StillPublishing';

const device = {
  ...portableServices(),
  setup: readBuildSettings().setup,
  files: browserFiles,
  links: browserLinks,
  sharing: browserSharing,
  views: { GoogleMap: null, OfflineMap: BrowserSceneView, Bulletin: BulletinLink },
};

const starting = becomeSoleTab()
  .then(wipeIfReinstalled)
  .then(() => underControl(device, location.origin));

keepDoubleClicksOnOneControl();
Object.assign(globalThis, { firnspur: consoleHandle(starting) });

export function DevApp() {
  const services = useResolved(starting);
  if (!services) return <OtherTabNote />;
  return (
    <PhoneFrame services={services}>
      <Root services={services} />
      <HandedOver />
      {controls().serverUrl === null && <StillPublishing serverUrl={services.setup.serverUrl} />}
    </PhoneFrame>
  );
}
