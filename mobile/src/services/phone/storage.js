import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

// Android cannot read back a row of about 2 MB, so a larger value goes to a file that its row names.
const LONGEST_ROW = 300_000;
const IN_FILE = 'file:';

const fileOf = (row) =>
  row?.startsWith(IN_FILE) ? new File(Paths.document, 'storage', row.slice(IN_FILE.length)) : null;

async function write(key, value) {
  if (value.length <= LONGEST_ROW) return AsyncStorage.setItem(key, value);
  const row = IN_FILE + randomUUID();
  const file = fileOf(row);
  try {
    file.create({ intermediates: true });
    file.write(value);
    return await AsyncStorage.setItem(key, row);
  } catch (error) {
    // No row names it, so no wipe would find it.
    if (file.exists) file.delete();
    throw error;
  }
}

let lastTurn = Promise.resolve();

// One operation at a time: otherwise two writes to a key could leave a file that no row names.
function inTurn(work) {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => {});
  return turn;
}

const replacing = (key, change) =>
  inTurn(async () => {
    const oldFile = fileOf(await AsyncStorage.getItem(key));
    await change();
    if (oldFile?.exists) oldFile.delete();
  });

export const storage = {
  getItem: (key) =>
    inTurn(async () => {
      const row = await AsyncStorage.getItem(key);
      const file = fileOf(row);
      if (!file) return row;
      return file.exists ? file.text() : null;
    }),
  setItem: (key, value) => replacing(key, () => write(key, value)),
  removeItem: (key) => replacing(key, () => AsyncStorage.removeItem(key)),
  keys: () => inTurn(() => AsyncStorage.getAllKeys()),
  onChange: () => () => {},
};
