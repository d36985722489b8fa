import { FakeStorage } from '../../../test/fakes/fake-storage';
import { DEFAULT_PREFERENCES } from './preferences';
import { loadPreferencesStore, PREFERENCES_KEY } from './preferences-store';

test('a change persists after a relaunch', async () => {
  const storage = new FakeStorage();
  (await loadPreferencesStore(storage)).setState({ precision: 5 });
  await new Promise(setImmediate);

  expect((await loadPreferencesStore(storage)).getState().precision).toBe(5);
});

test('an invalid field falls back alone', async () => {
  const text = JSON.stringify({ precision: 7, snap: 'no', theme: 'dark' });

  const store = await loadPreferencesStore(new FakeStorage([[PREFERENCES_KEY, text]]));

  expect(store.getState()).toEqual({ ...DEFAULT_PREFERENCES, theme: 'dark' });
});

test.each(['', '{', 'null', '[]'])('the stored text %j gives the defaults', async (text) => {
  const store = await loadPreferencesStore(new FakeStorage([[PREFERENCES_KEY, text]]));
  expect(store.getState()).toEqual(DEFAULT_PREFERENCES);
});

test('a change after a failed read keeps the other stored fields', async () => {
  const storage = new FakeStorage([[PREFERENCES_KEY, JSON.stringify({ theme: 'dark' })]]);
  storage.shouldFail = () => true;
  const store = await loadPreferencesStore(storage);
  storage.shouldFail = () => false;

  store.setState({ precision: 5 });
  await new Promise(setImmediate);

  const reloadedStore = await loadPreferencesStore(storage);
  expect(reloadedStore.getState()).toMatchObject({ theme: 'dark', precision: 5 });
});
