import { storage } from '../src/services/storage';
import { useDevice } from '../src/stores/device';

const KNOWN = { resort: { name: 'Pulau Senja', utcOffset: '+08:00' }, clockCorrectionMs: 5000 };
const UNKNOWN = { resort: null, clockCorrectionMs: 0 };

async function readAfterSave(own, saved) {
  useDevice.setState({ language: 'en', ...own });
  const state = { language: 'id', ...saved };
  await storage.setItem('device', JSON.stringify({ state, version: 0 }));
  await useDevice.persist.rehydrate();
  return useDevice.getState();
}

test('the app starts with what the device saved', async () => {
  expect(await readAfterSave(UNKNOWN, KNOWN)).toEqual({ language: 'id', ...KNOWN });
});

test('another tab’s save changes the language, but never the resort or its clock', async () => {
  expect(await readAfterSave(KNOWN, UNKNOWN)).toEqual({ language: 'id', ...KNOWN });
});
