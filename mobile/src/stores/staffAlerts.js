import { create } from 'zustand';

/**
 * What the shell's `StaffAlerts` has found, for every staff screen to show. `places` has the tool
 * of each piece of waiting work, such as `inbox`, longest waiting first.
 */
export const useStaffAlerts = create(() => ({
  places: [],
  isSoundBlocked: false,
  isBehind: false,
}));
