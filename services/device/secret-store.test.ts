import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { secretStore } from './secret-store';

beforeEach(async () => {
  await secretStore.clear();
  await AsyncStorage.clear();
});

test('a session lasts from one launch to the next, with nothing cached', async () => {
  await secretStore.write('secret');
  expect([await secretStore.read(), await secretStore.read()]).toEqual(['secret', 'secret']);
});

test("empty storage means a reinstall on iOS, which drops the previous user's session, and nothing on Android", async () => {
  await secretStore.write('secret');
  await AsyncStorage.clear();
  await AsyncStorage.setItem('public:1:["config"]', '{}');
  const left = Platform.OS === 'ios' ? null : 'secret';
  expect([await secretStore.read(), await getItemAsync('session')]).toEqual([left, left]);
});

test('the session of 0.1.0 is kept, also once its cache is gone', async () => {
  await setItemAsync('session', 'secret');
  await AsyncStorage.setItem('user:a:cache:1:["account"]', '{}');
  expect(await secretStore.read()).toBe('secret');
  await AsyncStorage.removeItem('user:a:cache:1:["account"]');
  expect(await secretStore.read()).toBe('secret');
});

test('damaged storage signs nobody out', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await secretStore.write('secret');
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Damaged'));
  expect(await secretStore.read()).toBe('secret');
});
