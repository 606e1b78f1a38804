import { getLinkingURL } from 'expo-linking';

/** React Navigation's own way gives up after 150 ms, and misses a link that comes during the splash. */
export const launchLink = () => getLinkingURL() ?? 'concierge://';
