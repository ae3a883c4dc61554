import { testServices } from '@testing/phone/testServices';
import { preferencesOf } from './preferences';

async function loadedOn(phone) {
  await preferencesOf(phone).load();
  return preferencesOf(phone).store.getState();
}

test.each([
  [['de', 'en'], 'de'],
  [['it', 'de'], 'de'],
  [['fr'], 'en'],
])('a phone set to %j starts in %s', async (languages, language) => {
  expect(await loadedOn(testServices({ deviceLanguages: () => languages }))).toMatchObject({
    language,
  });
});

test('choices outlast a restart, and the language follows the phone until one is chosen', async () => {
  const phone = testServices();
  const { change } = preferencesOf(phone);
  await Promise.all([change({ mapLayer: 'standard' }), change({ keepAwake: true })]);

  const next = await loadedOn(phone.restart({ deviceLanguages: () => ['de'] }));
  expect(next).toMatchObject({ mapLayer: 'standard', keepAwake: true, language: 'de' });
});

test.each([
  ['{"language":"de","mapLayer":7,"following":{"leg":"up"}}', 'de'],
  ['{"language":"d', 'en'],
  ['null', 'en'],
  ['[]', 'en'],
])('the damaged record %s keeps what can be read', async (saved, language) => {
  const phone = testServices();
  phone.disk.keyValues.set('settings', saved);
  expect(await loadedOn(phone)).toMatchObject({ language, mapLayer: 'terrain', following: null });
});

test('a choice that cannot be saved says so, holds for this run and is saved with the next', async () => {
  const phone = testServices();
  const { change, store } = preferencesOf(phone);
  phone.power.failAfterWrites(0, 'diskFull');
  expect([await change({ language: 'de' }), store.getState().language]).toEqual([false, 'de']);

  phone.power.mend();
  expect(await change({ keepAwake: true })).toBe(true);
  expect(await loadedOn(phone.restart())).toMatchObject({ language: 'de', keepAwake: true });
});
