import { useIsFocused } from '@react-navigation/native';

/** Query options for back-office data: fetched each time its screen shows, and never saved. */
export const useFreshOnScreen = () => ({
  subscribed: useIsFocused(),
  staleTime: 0,
  meta: { persist: false },
});
