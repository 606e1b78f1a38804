// expo-localization would also load the browser's number formats, which is slow on a phone.
export const phoneLanguages = navigator.languages;
