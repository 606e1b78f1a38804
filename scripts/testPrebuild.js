// Generates a release's native projects from a copy of the app, and reads them as the stores would.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { SAMPLE_RELEASE } from './sampleRelease.js';
import { mobile, resolveFromApp } from './web/paths.js';

// Inside the app, so that it finds the app's packages, and apart from anyone's signed projects.
const copy = path.join(mobile, 'dist/prebuild');
const COPIED = [
  'package.json',
  'app.config.js',
  'buildSettings.js',
  'privacyManifest.js',
  'plugins',
  'assets',
];
const read = (file) => readFileSync(path.join(copy, file), 'utf8');
const removeCopy = () => rmSync(copy, { recursive: true, force: true });

const prebuild = (settings) =>
  spawnSync(process.execPath, [resolveFromApp('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...settings,
    },
  });

before(() => {
  removeCopy();
  mkdirSync(copy, { recursive: true });
  for (const name of COPIED)
    cpSync(path.join(mobile, name), path.join(copy, name), { recursive: true });
});
after(removeCopy);

test('a release refuses to go on without its settings', () => {
  for (const settings of [
    {},
    {
      EXPO_PUBLIC_API_URL: 'http://concierge.resort.test',
      APP_ID: 'com.example.concierge',
      BUILD_NUMBER: '1.0',
    },
  ]) {
    const { status, stderr } = prebuild(settings);
    assert.notEqual(status, 0);
    assert.match(
      stderr,
      /EXPO_PUBLIC_API_URL: expected.*APP_ID: expected.*BUILD_NUMBER: expected/s,
    );
  }
  assert.equal(existsSync(path.join(copy, 'ios')), false);
});

test('a release’s projects', async (t) => {
  const { status, stdout, stderr } = prebuild(SAMPLE_RELEASE);
  assert.equal(status, 0, stdout + stderr);
  const { version } = JSON.parse(read('package.json'));

  await t.test('iOS has its identity, scenes, links and local network, and no push', () => {
    const info = read('ios/Concierge/Info.plist');
    const valueOf = (key) => info.match(`<key>${key}</key>\\s*<string>(.*)</string>`)?.[1];
    assert.equal(valueOf('CFBundleShortVersionString'), version);
    assert.equal(valueOf('CFBundleVersion'), '42');
    assert.match(valueOf('NSLocalNetworkUsageDescription'), /resort/);
    assert.match(info, /UIApplicationSceneManifest/);

    const entitlements = read('ios/Concierge/Concierge.entitlements');
    assert.match(entitlements, /<string>applinks:concierge\.resort\.test<\/string>/);
    assert.doesNotMatch(entitlements, /aps-environment/);

    const project = read('ios/Concierge.xcodeproj/project.pbxproj');
    assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?test\.resort\.concierge/);
    assert.match(project, /DEVELOPMENT_TEAM = "?A1B2C3D4E5/);
  });

  await t.test('Android has its identity and verified links, and no push', () => {
    const gradle = read('android/app/build.gradle');
    assert.match(gradle, /applicationId 'test\.resort\.concierge'/);
    assert.match(gradle, /versionCode 42\b/);
    assert.ok(gradle.includes(`versionName "${version}"`));

    const manifest = read('android/app/src/main/AndroidManifest.xml');
    const [links] = manifest.match(/<intent-filter android:autoVerify="true".*?<\/intent-filter>/s);
    for (const part of [
      'scheme="https"',
      'host="concierge.resort.test"',
      'pathPrefix="/app/"',
      'BROWSABLE',
    ])
      assert.ok(links.includes(part), part);
    assert.match(manifest, /c2dm\.permission\.RECEIVE" tools:node="remove"/);
    assert.match(manifest, /FirebaseInitProvider" tools:node="remove"/);
  });
});
