import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import { storage } from '../src/services/phone/storage';

test('a value too large for an Android row goes to a file, which goes when the value does', async () => {
  const large = JSON.stringify('ş'.repeat(1_200_000));
  const fileCount = () => new Directory(Paths.document, 'storage').list().length;

  await Promise.all([storage.setItem('body', `${large} `), storage.setItem('body', large)]);
  expect(await storage.getItem('body')).toBe(large);
  expect((await AsyncStorage.getItem('body')).length).toBeLessThan(100);
  expect(fileCount()).toBe(1);

  await storage.removeItem('body');
  expect([await storage.getItem('body'), fileCount()]).toEqual([null, 0]);
});
