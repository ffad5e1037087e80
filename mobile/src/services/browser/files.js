import { Asset } from 'expo-asset';
import { toDataUrl } from '../dataUrl';

const SAVE_WINDOW_MS = 60_000;

export const files = {
  async open({ http, path, fileName, onProgress }) {
    const bytes = await http.get(path, {
      responseType: 'blob',
      timeout: 0,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    // A blob shares our origin, so it gets a type that no browser would show as a page.
    const href = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), SAVE_WINDOW_MS);
  },

  async readAsset(asset) {
    const response = await fetch(Asset.fromModule(asset).uri);
    return toDataUrl(await response.blob());
  },

  // Downloads land in the user's own folder, which a page cannot reach.
  clearDownloads() {},
};
