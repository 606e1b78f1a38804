/** Settings for checking a release's files where there is no resort. The name can never resolve. */
export const SAMPLE_RELEASE = {
  EXPO_PUBLIC_API_URL: 'https://concierge.resort.test',
  APP_ID: 'test.resort.concierge',
  BUILD_NUMBER: '42',
  APPLE_TEAM_ID: 'A1B2C3D4E5',
};
