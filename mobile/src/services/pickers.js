import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

const PICKERS = {
  files: () => getDocumentAsync({ multiple: true, base64: false }),
  photos: () =>
    launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      // JPEG in place of an iPhone's HEIC, which many recipients cannot open.
      preferredAssetRepresentationMode: 'compatible',
    }),
};

/** Opens the system's picker of 'files' or 'photos'. A browser gives each one's `file`, a phone its `uri`. */
export async function pickFiles(kind) {
  const { assets } = await PICKERS[kind]();
  return (assets ?? []).map(({ name, fileName, mimeType, uri, file }) => ({
    fileName: name ?? fileName ?? uri.split('/').at(-1),
    mimeType,
    uri,
    file,
  }));
}
