import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { storage } from '../services/storage';
import { personalKey } from '../stores/session';
import { queryClient } from './queryClient';

/** Raise when a reply's shape changes, so that no screen is handed an older one. */
const FORMAT_VERSION = '1';

let stopSaving;

export async function restoreQueries(person) {
  let saving = true;
  const options = {
    queryClient,
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: personalKey(person, 'queries'),
      throttleTime: 500,
      // Saves are throttled, and a late one must not bring back what sign-out removed.
      storage: { ...storage, setItem: async (key, text) => saving && storage.setItem(key, text) },
    }),
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // A failed refresh keeps its data, which is what the guest reads offline.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
    },
  };

  const unsubscribe = persistQueryClientSubscribe(options);
  stopSaving = () => {
    saving = false;
    unsubscribe();
  };
  await persistQueryClientRestore(options);
}

export function forgetQueries({ person }) {
  stopSaving();
  queryClient.clear();
  return storage.removeItem(personalKey(person, 'queries'));
}
