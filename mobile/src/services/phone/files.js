import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

// The pickers leave a copy of every chosen file in these.
const PICKERS_FOLDERS = ['DocumentPicker', 'ImagePicker'];
const GRANT_READ_URI_PERMISSION = 1;

const downloads = () => new Directory(Paths.cache, 'downloads');

// Android's java.net.URI refuses these signs, and a name holds 255 bytes of up to four a character.
const nameOnDisk = (fileName) =>
  fileName.replace(/[[\]|^]/g, '_').replace(/^(.{45}).+(.{17})$/u, '$1…$2');

async function download({ http, path, fileName, onProgress }) {
  // A folder each, so that the file keeps its own name in the app that opens it.
  const folder = new Directory(downloads(), randomUUID());
  folder.create({ intermediates: true });
  const file = new File(folder, nameOnDisk(fileName));
  try {
    await File.downloadFileAsync(http.getUri({ url: path }), file, {
      headers: { Authorization: http.defaults.headers.Authorization },
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return file;
  } catch (error) {
    folder.delete();
    // The library's error does not tell a lost connection or an ended session. A call of ours does.
    await http.get('/me');
    throw error;
  }
}

const viewOnAndroid = ({ contentUri }) =>
  startActivityAsync('android.intent.action.VIEW', {
    data: contentUri,
    flags: GRANT_READ_URI_PERMISSION,
  });

export const files = {
  async open({ mimeType, toShare, ...wanted }) {
    const file = await download(wanted);
    const share = () => shareAsync(file.uri, { mimeType, dialogTitle: wanted.fileName });
    // Android's share sheet lists the apps that can send a file, not those that can show it.
    await (Platform.OS === 'android' && !toShare ? viewOnAndroid(file).catch(share) : share());
  },

  async readAsset(asset) {
    const { localUri } = await Asset.fromModule(asset).downloadAsync();
    return `data:application/octet-stream;base64,${await new File(localUri).base64()}`;
  },

  clearDownloads() {
    const picked = PICKERS_FOLDERS.map((name) => new Directory(Paths.cache, name));
    for (const folder of [downloads(), ...picked]) if (folder.exists) folder.delete();
  },
};
