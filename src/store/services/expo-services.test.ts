import { File } from 'expo-file-system';
import { impactAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Asset, MediaLibrary } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import { directoryUris, fileContents } from '../../../test/fakes/fake-expo-file-system';
import { createExpoServices } from './expo-services';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../../test/fakes/fake-expo-file-system'),
);
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ decimalSeparator: '.' }]) }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  MediaLibrary: { requestPermissions: jest.fn() },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('./skia/load-scene-painter', () => ({}));

const BYTES = Uint8Array.of(1, 2, 3);
const PNG_FILE = { fileName: 'Figure.png', type: 'png', content: BYTES } as const;
const { thumbnails, sharing, photos, pickFile, subscribeToAppState, triggerHaptic } =
  createExpoServices();

beforeEach(() => {
  jest.clearAllMocks();
  fileContents.clear();
  directoryUris.clear();
});

describe('thumbnails', () => {
  test('the first write creates the directory under documents', async () => {
    await thumbnails.write('a.png', BYTES);
    expect([...fileContents]).toEqual([['file:///documents/thumbnails/a.png', BYTES]]);
  });

  test('a second write replaces the file', async () => {
    await thumbnails.write('a.png', Uint8Array.of(9));
    await thumbnails.write('a.png', BYTES);
    expect([...fileContents.values()]).toEqual([BYTES]);
  });

  test('only an existing file has a URI', async () => {
    await thumbnails.write('a.png', BYTES);

    expect(await thumbnails.findUri('a.png')).toBe('file:///documents/thumbnails/a.png');
    expect(await thumbnails.findUri('b.png')).toBeNull();
  });

  test('removing what does not exist succeeds', async () => {
    await expect(thumbnails.remove('a.png')).resolves.toBeUndefined();
    await expect(thumbnails.removeAll()).resolves.toBeUndefined();
  });

  test('removing all leaves no file', async () => {
    await thumbnails.write('a.png', BYTES);
    await thumbnails.removeAll();
    expect(fileContents.size).toBe(0);
  });
});

describe('sharing', () => {
  test.each([
    ['png', 'image/png', 'public.png'],
    ['svg', 'image/svg+xml', 'public.svg-image'],
    ['json', 'application/json', 'public.json'],
  ] as const)('a %s file has both a MIME type and a UTI', async (type, mimeType, UTI) => {
    await sharing.shareFile({ fileName: `Figure.${type}`, type, content: 'text' });
    expect(shareAsync).toHaveBeenCalledWith(`file:///cache/Figure.${type}`, { mimeType, UTI });
  });

  test('the file is complete when the share sheet opens', async () => {
    let sharedContent: unknown;
    jest.mocked(shareAsync).mockImplementationOnce((uri) => {
      sharedContent = fileContents.get(uri);
      return Promise.resolve();
    });

    await sharing.shareFile(PNG_FILE);

    expect(sharedContent).toBe(BYTES);
  });

  test('a second request waits until the first sheet has closed', async () => {
    let callCountAtClose = 0;
    jest.mocked(shareAsync).mockImplementationOnce(async () => {
      await new Promise((resolve) => setTimeout(resolve, 10));
      callCountAtClose = jest.mocked(shareAsync).mock.calls.length;
    });

    await Promise.all([sharing.shareFile(PNG_FILE), sharing.shareFile(PNG_FILE)]);

    expect(callCountAtClose).toBe(1);
  });
});

describe('photos', () => {
  test.each([true, false])('an add-only request reports granted = %s', async (granted) => {
    jest.mocked(MediaLibrary.requestPermissions).mockResolvedValueOnce({ granted } as never);

    expect(await photos.requestPermission()).toBe(granted);
    expect(MediaLibrary.requestPermissions).toHaveBeenCalledWith(true, []);
  });

  test('saving creates an asset from a written file', async () => {
    const createAsset = jest.spyOn(Asset, 'create');

    await photos.savePng('Figure.png', BYTES);

    expect(createAsset).toHaveBeenCalledWith('file:///cache/Figure.png');
    expect(fileContents.get('file:///cache/Figure.png')).toBe(BYTES);
  });
});

describe('the file picker', () => {
  const pickFileAsync = jest.spyOn(File, 'pickFileAsync');

  test('gives null when it is cancelled', async () => {
    pickFileAsync.mockResolvedValueOnce({ canceled: true, result: null } as never);
    expect(await pickFile()).toBeNull();
  });

  test('gives the size and the text of the picked file', async () => {
    fileContents.set('file:///inbox/a.json', 'π');
    const result = new File('file:///inbox/a.json');
    pickFileAsync.mockResolvedValueOnce({ canceled: false, result } as never);

    const file = await pickFile();

    expect([file?.byteCount, await file?.readText()]).toEqual([2, 'π']);
  });
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('the app state %s is reported as isActive = %s', (state, isActive) => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  subscribeToAppState(listener);

  addEventListener.mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledWith(isActive);
});

test.each([
  [',', ','],
  ['٫', '.'],
  [null, '.'],
])('the region’s decimal separator %j becomes %j', (decimalSeparator, expectedSeparator) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ decimalSeparator }] as never);
  expect(createExpoServices().decimalSeparator).toBe(expectedSeparator);
});

test('a rejected haptic call is handled', () => {
  const rejection = Promise.reject<undefined>(new Error('No haptic engine.'));
  const handleRejection = jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValueOnce(rejection);
  triggerHaptic();
  expect(handleRejection).toHaveBeenCalledTimes(1);
});
