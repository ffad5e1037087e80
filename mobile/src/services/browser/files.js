const SAVE_WINDOW_MS = 60_000;

export const files = {
  async open({ http, path, fileName }) {
    const bytes = await http.get(path, { responseType: 'blob', timeout: 0 });
    // A blob shares our origin, so it gets a type that no browser would show as a page.
    const href = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), SAVE_WINDOW_MS);
  },

  // Downloads land in the user's own folder, which a page cannot reach.
  clearDownloads() {},
};
