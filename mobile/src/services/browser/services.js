import { View } from 'react-native';
import { v4 as newId } from 'uuid';
import { DragDown } from './DragDown';
import { onFileDrop } from './fileDrop';
import { files } from './files';
import { HtmlFrame } from './HtmlFrame';
import { openKeptFiles } from './keptFiles';
import { onShortcut } from './keyboard';
import { openStorage } from './storage';

const TOKEN_KEY = 'sessionToken';

function askBeforeUnload() {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

export function platformServices() {
  const storage = openStorage();
  // A sign-in or sign-out in one tab holds for all of them. An address can hold a user's words.
  storage.onChange(async (key) => {
    if (key !== TOKEN_KEY) return;
    if (await storage.getItem(TOKEN_KEY)) location.reload();
    else location.replace('/app/');
  });

  return {
    serverUrl: location.origin,
    visitServer: (url) => location.assign(`${url}/app/`),
    storage,
    sessionToken: {
      read: () => storage.getItem(TOKEN_KEY),
      write(token) {
        // Otherwise a browser that runs short of disk may drop all of our data, the outbox too.
        navigator.storage?.persist();
        return storage.setItem(TOKEN_KEY, token);
      },
      remove: () => storage.removeItem(TOKEN_KEY),
    },
    exclusively: (name, work) => navigator.locks.request(name, work),
    openLink: async (url) => void window.open(url, '_blank', 'noopener,noreferrer'),
    // Offline, or where workers are switched off, the next start tries again.
    keepAppFiles: () => navigator.serviceWorker?.register('/app/serviceWorker.js').catch(() => {}),
    hasMouse: matchMedia('(hover: hover) and (pointer: fine)').matches,
    newId,
    onShortcut,
    askBeforeUnload,
    shownPath: () => location.pathname,
    files,
    keptFiles: openKeptFiles(),
    onFileDrop,
    GestureRoot: View,
    DragDown,
    HtmlFrame,
  };
}
