import type { Preferences } from '@core/preferences';
import type { Fetch } from '@core/services/services';
import { preferencesOf } from '@state/preferences';
import type { AppServices } from '@state/services';
import { syncControlOf } from '@state/sync/syncControl';
import { afterPayment } from '../../store/storeSwitches';
import { anEdition, type EditionOutline } from '../builders';
import { memoryServer } from '../sync/memoryServer';
import { launched } from './runningApp';
import { testServices, type TestServices } from './testServices';

interface StartingPoint extends EditionOutline {
  /** Subscribed for 30 days from now. */
  pro?: boolean;
  preferences?: Partial<Preferences>;
}

/**
 * An open app, past its first launch, with the content synced. A `fetch` among the overrides gets
 * the requests to other hosts than ours. `publish` adds a version, which the next sync finds.
 */
export async function servicesWithContent(
  { pro, preferences, ...outline }: StartingPoint = {},
  overrides: Partial<AppServices> = {},
) {
  const server = memoryServer();
  const publish = (next: EditionOutline) => server.publish(anEdition({ ...outline, ...next }));
  const fetch: Fetch = (url, init) =>
    overrides.fetch && !url.startsWith(services.setup.serverUrl)
      ? overrides.fetch(url, init)
      : server.fetch(url, init);
  const services: TestServices = testServices({ ...overrides, fetch });

  await publish({});
  if (pro) services.store.setState(afterPayment('pro.monthly', services.clock.now()));
  const firstLaunchDone = { safetyNoticeSeen: true, locationPrompted: true };
  await preferencesOf(services).change({ ...firstLaunchDone, ...preferences });
  await launched(services);

  const { failure } = syncControlOf(services).store.getState();
  if (failure) throw new Error(`The test content did not install: ${JSON.stringify(failure)}`);
  services.requests.length = 0;
  return Object.assign(services, { publish });
}
