// The first match wins. The phone app's calls come from okhttp on Android and CFNetwork on iOS.
const DEVICES = [
  [/iPad/, 'iPad'],
  [/iPhone|CFNetwork/, 'iPhone'],
  [/Android|okhttp/, 'Android'],
  [/Macintosh/, 'Mac'],
  [/Windows/, 'Windows'],
  [/CrOS/, 'Chromebook'],
  [/Linux/, 'Linux'],
];

const BROWSERS = [
  [/Edg/, 'Edge'],
  [/SamsungBrowser/, 'Samsung Internet'],
  [/Firefox|FxiOS/, 'Firefox'],
  [/Chrome|CriOS/, 'Chrome'],
  [/Safari/, 'Safari'],
];

/** Enough for a guest to tell their devices apart, such as "iPhone · Safari". No more is kept. */
export const describeDevice = (userAgent = '') =>
  [DEVICES, BROWSERS]
    .map((names) => names.find(([pattern]) => pattern.test(userAgent))?.[1])
    .filter(Boolean)
    .join(' · ') || null;
