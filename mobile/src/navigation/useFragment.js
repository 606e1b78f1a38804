import { useRoute } from '@react-navigation/native';

/** What follows "#" in the link that opened this screen. */
export const useFragment = () => useRoute().params?.['#'];
