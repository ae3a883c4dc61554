import type { Language } from '@core/content/language';
import { chromium, type BrowserContext, type Page, type Request } from '@playwright/test';
import { TEST_NOW } from '@testing/phone/testDevice';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ConsoleHandle } from '../../dev/browser/consoleHandle';
import type { Controls } from '../../dev/controls/controls';
import { CONTROLS_KEY, STORE_KEY } from '../../dev/controls/storageKeys';
import { APP_ORIGIN, installAppFiles } from './appFiles';
import { chromiumPath } from './chromium';
import { clockFrom } from './clock';

declare const firnspur: ConsoleHandle;

/** Requests that a test cut, software rendering, and what libraries say of motion in a browser. */
const NOT_OURS =
  /^Failed to load resource|GL Driver Message|^\[Reanimated\] Reduced motion|^Animated: `useNativeDriver`/;

type StoreSwitches = Partial<ReturnType<ConsoleHandle['store']['getState']>>;

export interface PhoneSettings {
  language: Language;
  width: number;
  height: number;
  pixelRatio: number;
  dark: boolean;
  timeZone: string;
  online: boolean;
  controls: Partial<Controls>;
  /** What the fake store knows before the app first starts. */
  store: StoreSwitches;
}

/** A browser profile that stands for one phone with the app on it. */
export class Phone {
  page!: Page;
  /** Every request of the app, across restarts. */
  readonly requests: Request[] = [];
  /** Errors and warnings from the console, and uncaught errors. A test fails if any are left. */
  readonly complaints: string[] = [];

  private context?: BrowserContext;
  private readonly profile = mkdtempSync(path.join(tmpdir(), 'firnspur-phone-'));
  private readonly settings: PhoneSettings = {
    language: 'en',
    width: 390,
    height: 844,
    pixelRatio: 1,
    dark: false,
    timeZone: 'Europe/Vienna',
    online: true,
    // Weather, daylight and notices follow the clock, so no test may see the real one.
    controls: clockFrom(TEST_NOW),
    store: {},
  };

  constructor(
    private readonly serverUrl: string,
    /** Runs at each launch, before the app loads. */
    private readonly prepare?: (page: Page) => Promise<void>,
  ) {}

  /** Starts the browser and the app. Settings stay for later starts. */
  async launch(changes: Partial<PhoneSettings> = {}, link = '/'): Promise<Page> {
    const controls = { ...this.settings.controls, ...changes.controls, serverUrl: this.serverUrl };
    const settings = Object.assign(this.settings, changes, { controls });
    this.context = await openBrowser(this.profile, settings);
    this.listen(this.context);
    await installAppFiles(this.context);
    await this.context.addInitScript(seedStorage, {
      always: { [CONTROLS_KEY]: controls },
      ifMissing: { [STORE_KEY]: settings.store },
    });
    this.page = this.context.pages()[0]!;
    await this.prepare?.(this.page);
    await this.page.goto(APP_ORIGIN + link, { timeout: 0 });
    await this.page.waitForFunction(() => 'firnspur' in globalThis);
    return this.page;
  }

  /** Launches as a user who is past the first launch, has allowed location and has the download. */
  async install(changes: Partial<PhoneSettings> = {}, patienceMs?: number): Promise<Page> {
    await this.launch({ ...changes, controls: { locationAccess: 'precise', ...changes.controls } });
    await this.page.evaluate(() => firnspur.skipWelcome());
    await this.downloaded(patienceMs);
    return this.page;
  }

  /** Waits until all that the user may read is on the phone and no sync is running. */
  async downloaded(patienceMs?: number): Promise<void> {
    await this.page.evaluate((ms) => firnspur.downloaded(ms), patienceMs);
  }

  /** Ends the browser and starts it again on the same profile. Earlier pages are gone. */
  async restart(changes: Partial<PhoneSettings> = {}, link = '/'): Promise<Page> {
    await this.switchOff();
    return this.launch(changes, link);
  }

  /** Wipes all that the app stored. The store remembers its purchases. Follow with a launch. */
  async uninstall(): Promise<void> {
    this.settings.store = await this.page.evaluate(() => firnspur.store.getState());
    await this.discard();
  }

  /** Goes to a screen of the running app. */
  async open(link: string): Promise<void> {
    await this.page.evaluate((to) => firnspur.open(to), link);
  }

  /** Flight mode, in the browser's own network stack. */
  async setOnline(online: boolean): Promise<void> {
    this.settings.online = online;
    await this.context?.setOffline(!online);
  }

  async setControls(changes: Partial<Controls>): Promise<void> {
    Object.assign(this.settings.controls, changes);
    await this.page.evaluate((next) => void firnspur.controls.setState(next), changes);
  }

  async setStore(changes: StoreSwitches): Promise<void> {
    await this.page.evaluate((next) => void firnspur.store.setState(next), changes);
  }

  async discard(): Promise<void> {
    await this.switchOff();
    rmSync(this.profile, { recursive: true, force: true, maxRetries: 5 });
  }

  private async switchOff(): Promise<void> {
    await this.context?.unrouteAll({ behavior: 'ignoreErrors' });
    await this.context?.close();
    this.context = undefined;
  }

  private listen(context: BrowserContext): void {
    context.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(APP_ORIGIN)) this.requests.push(request);
    });
    context.on('weberror', (event) => this.complaints.push(String(event.error().stack)));
    context.on('console', (message) => {
      const ours = !NOT_OURS.test(message.text());
      if (ours && ['error', 'warning'].includes(message.type()))
        this.complaints.push(message.text());
    });
  }
}

async function openBrowser(profile: string, settings: PhoneSettings): Promise<BrowserContext> {
  const context = await chromium.launchPersistentContext(profile, {
    executablePath: chromiumPath(),
    args: [
      '--enable-unsafe-swiftshader',
      '--font-render-hinting=none',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
    permissions: ['local-network-access'],
    viewport: { width: settings.width, height: settings.height },
    deviceScaleFactor: settings.pixelRatio,
    locale: settings.language === 'de' ? 'de-AT' : 'en-GB',
    timezoneId: settings.timeZone,
    colorScheme: settings.dark ? 'dark' : 'light',
    reducedMotion: 'reduce',
    offline: !settings.online,
  });
  context.setDefaultTimeout(60_000);
  return context;
}

/** Runs in the page before the app does. The values take the form in which Zustand stores them. */
function seedStorage(seeds: Record<'always' | 'ifMissing', Record<string, object>>): void {
  if (location.protocol !== 'http:') return;
  const missing = Object.entries(seeds.ifMissing).filter(([key]) => !localStorage.getItem(key));
  for (const [key, state] of [...Object.entries(seeds.always), ...missing]) {
    localStorage.setItem(key, JSON.stringify({ state, version: 0 }));
  }
}
