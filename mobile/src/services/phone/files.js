import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// The pickers leave a copy of every chosen file in these.
const PICKERS_FOLDERS = ['DocumentPicker', 'ImagePicker'];

const downloads = () => new Directory(Paths.cache, 'downloads');

export const files = {
  async open({ http, path, fileName, mimeType, onProgress }) {
    // A folder each, so that the file keeps its own name in the app that opens it.
    const folder = new Directory(downloads(), randomUUID());
    folder.create({ intermediates: true });
    const headers = { Authorization: http.defaults.headers.Authorization };
    const file = await File.downloadFileAsync(
      http.getUri({ url: path }),
      new File(folder, fileName),
      { headers, onProgress: ({ bytesWritten }) => onProgress(bytesWritten) },
    );
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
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
