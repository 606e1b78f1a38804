// What differs between one resort's app and another's. docs/install/phones.md describes each setting.
const { z } = require('zod');

const expecting = (example) => ({ error: `expected ${example}` });
const ADDRESS = expecting(
  'an HTTPS name with no port or path, like https://concierge.myresort.com',
);
const OWN_ID = expecting('the resort’s own identifier, like com.myresort.concierge');
const NUMBER = expecting('a whole number, higher than the last upload’s');

const releaseSchema = z.object({
  // Phones verify a link only for a public name, on the standard port.
  EXPO_PUBLIC_API_URL: z
    .string(ADDRESS)
    .regex(/^https:\/\/([a-z\d-]+\.)+[a-z][a-z\d-]*\/?$/i, ADDRESS),
  // What both stores accept: Android refuses a hyphen, and iOS an underscore.
  APP_ID: z.string(OWN_ID).regex(/^(?!com\.example\.)[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, OWN_ID),
  BUILD_NUMBER: z.string(NUMBER).regex(/^[1-9]\d{0,8}$/, NUMBER),
});

/** Expo sets NODE_ENV to production for any release bundle, so Xcode and Gradle stop here too. */
module.exports = function readBuildSettings(env) {
  if (env.NODE_ENV === 'production' && !env.WEB_EXPORT) {
    const faults = releaseSchema.safeParse({ ...env }).error?.issues ?? [];
    const lines = faults.map(({ path, message }) => `  ${path}: ${message}`);
    if (faults.length > 0)
      throw new Error(['A release build needs these in mobile/.env:', ...lines].join('\n'));
  }
  const server = env.EXPO_PUBLIC_API_URL;
  return {
    appId: env.APP_ID || 'com.example.concierge',
    buildNumber: Number(env.BUILD_NUMBER || 1),
    appleTeamId: env.APPLE_TEAM_ID || undefined,
    linkHost: server?.startsWith('https://') ? new URL(server).hostname : undefined,
  };
};
