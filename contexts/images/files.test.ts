import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { useToast } from '../toasts';
import { exportPicture } from './files';

jest.useFakeTimers();
const file = { uri: 'file:///cache/fox.jpeg', name: 'fox.jpeg', mediaType: 'image/jpeg' };
const onVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

beforeEach(() => {
  jest.clearAllMocks();
  onVersion(29);
});

test('Save asks to add photos only, and adds to no album', async () => {
  await exportPicture('save', file);
  expect(requestPermissionsAsync.mock.calls).toEqual([[true, []]]);
  expect(Asset.create.mock.calls).toEqual([[file.uri]]);
  expect(useToast.getState().text).toBe('Saved to your photos');
});

test('from Android 11 on, nothing is asked', async () => {
  onVersion(30);
  await exportPicture('save', file);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
  expect(Asset.create).toHaveBeenCalledTimes(1);
});

test('a denial offers Settings and Share', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await exportPicture('save', file);
  const { actions } = useToast.getState();
  expect(actions.map(({ label }) => label)).toEqual(['Open Settings', 'Share']);
  for (const { run } of actions) run();
  expect([Asset.create.mock.calls, openSettings.mock.calls.length]).toEqual([[], 1]);
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'image/jpeg' });
});

test('a save that fails says so', async () => {
  Asset.create.mockRejectedValueOnce(new Error('Disk full'));
  await exportPicture('save', file);
  expect(useToast.getState().text).toMatch(/couldn't be saved/);
});
