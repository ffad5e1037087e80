import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { accountSlice } from './account';
import { connectionSlice } from './connection';
import { outboxSlice } from './outbox';
import { preferencesSlice } from './preferences';
import { toastSlice } from './toast';
import { uploadsSlice } from './uploads';

/** Resolves once the persisted slices are back. The outbox is saved write by write instead: see outboxShelf.js. */
export function openStore(storage) {
  // With a timeout, a slow disk would start the app with empty state and then save that.
  const persisted = (slice) =>
    persistReducer({ key: slice.name, version: 1, storage, timeout: 0 }, slice.reducer);

  const store = configureStore({
    reducer: {
      account: persisted(accountSlice),
      preferences: persisted(preferencesSlice),
      outbox: outboxSlice.reducer,
      connection: connectionSlice.reducer,
      toast: toastSlice.reducer,
      uploads: uploadsSlice.reducer,
    },
    // redux-persist's actions and a toast's button carry functions.
    middleware: (usual) => usual({ serializableCheck: false }),
  });

  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}
