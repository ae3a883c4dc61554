import { parseChoices, preferencesFrom, type Preferences } from '@core/preferences';
import { takingTurns } from '@data/takingTurns';
import { createStore, useStore } from 'zustand';
import { oncePerApp, useServices } from './services';

const SETTINGS_KEY = 'settings';

export const preferencesOf = oncePerApp(({ keyValues, deviceLanguages }) => {
  const store = createStore(() => preferencesFrom({}, deviceLanguages()));
  const inTurn = takingTurns();
  const changedInThisRun: Partial<Preferences> = {};
  const readChoices = async () => parseChoices(await keyValues.getItem(SETTINGS_KEY));

  /** Reads first, so that settings which could not be read at launch are not written over. */
  async function save(): Promise<boolean> {
    try {
      const choices = { ...(await readChoices()), ...changedInThisRun };
      await keyValues.setItem(SETTINGS_KEY, JSON.stringify(choices));
      return true;
    } catch {
      return false;
    }
  }

  return {
    store,
    async load(): Promise<void> {
      const choices = await readChoices().catch(() => ({}));
      store.setState(preferencesFrom({ ...choices, ...changedInThisRun }, deviceLanguages()));
    },
    /** Applies at once. Resolves to false where it could not be saved. */
    change(changes: Partial<Preferences>): Promise<boolean> {
      Object.assign(changedInThisRun, changes);
      store.setState(changes);
      return inTurn(save);
    },
  };
});

export const usePreference = <Key extends keyof Preferences>(key: Key): Preferences[Key] =>
  useStore(preferencesOf(useServices()).store, (preferences) => preferences[key]);

export const useSetPreferences = () => preferencesOf(useServices()).change;
