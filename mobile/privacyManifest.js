// What iOS is told that the app collects. docs/install/privacy.md says the same in words.

const collected = (type, { linked }) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: linked,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

const LINKED_TO_THE_GUEST = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'EmailsOrTextMessages',
  'PhotosorVideos',
  'OtherUserContent',
  'Health',
  'PurchaseHistory',
  'UserID',
  'DeviceID',
];

// Apple's reason codes for the system calls that React Native and Expo's modules make.
const REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    ...LINKED_TO_THE_GUEST.map((type) => collected(type, { linked: true })),
    collected('CrashData', { linked: false }),
  ],
  NSPrivacyAccessedAPITypes: Object.entries(REASONS).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
};
