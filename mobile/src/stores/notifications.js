import { createPersonalStore } from './personalStore';

const useSettings = createPersonalStore('notifications', () => ({ enabled: true }));

export const useNotificationsEnabled = () => useSettings((settings) => settings.enabled);
export const setNotificationsEnabled = (enabled) => useSettings.setState({ enabled });
