import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readSettings } from '../settings.js';
import { resortFor } from './support/startResort.js';

const APPLE = '/.well-known/apple-app-site-association';
const ANDROID = '/.well-known/assetlinks.json';
const fingerprint = (byte) => Array(32).fill(byte).join(':');

test('the server names the app that may open its links', async (t) => {
  const { phoneApp } = readSettings({
    APP_ID: 'com.senja.concierge',
    APPLE_TEAM_ID: 'A1B2C3D4E5',
    ANDROID_CERT_SHA256: `${fingerprint('ab')}, ${fingerprint('0F')}`,
  });
  const { nobody } = await resortFor(t, undefined, { phoneApp });

  const apple = await nobody
    .get(APPLE)
    .expect(200)
    .expect('Content-Type', /^application\/json/);
  assert.deepEqual(apple.body.applinks.details, [
    { appIDs: ['A1B2C3D4E5.com.senja.concierge'], components: [{ '/': '/app/*' }] },
  ]);
  const [{ target }] = (await nobody.get(ANDROID).expect(200)).body;
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'com.senja.concierge',
    sha256_cert_fingerprints: [fingerprint('AB'), fingerprint('0F')],
  });
});

test('with no app, it names none', async (t) => {
  const { nobody } = await resortFor(t);
  await nobody.get(APPLE).expect(404);
  await nobody.get(ANDROID).expect(404);
});

test('a setting that phones would silently ignore is refused', () => {
  const APP_ID = 'com.senja.concierge';
  assert.throws(() => readSettings({ APPLE_TEAM_ID: 'A1B2C3D4E5' }), /APP_ID/);
  assert.throws(() => readSettings({ APP_ID, APPLE_TEAM_ID: 'Senja' }), /APPLE_TEAM_ID/);
  assert.throws(() => readSettings({ APP_ID, ANDROID_CERT_SHA256: 'AB:CD' }), /ANDROID_CERT/);
});
