import { randomUUID } from 'expo-crypto';
import { openURL } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DragDown } from './DragDown';
import { files } from './files';
import { HtmlFrame } from './HtmlFrame';
import { keptFiles } from './keptFiles';
import { storage } from './storage';
import { onWake } from './waking';

const TOKEN_KEY = 'sessionToken';
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const platformServices = () => ({
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
  storage,
  sessionToken: {
    // Android throws once its key store has lost the key. Signing in again makes a new one.
    read: () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN).catch(() => null),
    write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN),
    remove: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN),
  },
  // A phone runs one copy of the app.
  exclusively: (_name, work) => work(),
  onWake,
  openLink: openURL,
  newId: randomUUID,
  files,
  keptFiles,
  GestureRoot: GestureHandlerRootView,
  DragDown,
  HtmlFrame,
});
