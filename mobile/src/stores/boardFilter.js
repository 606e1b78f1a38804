import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../services/storage';

// Kept for the device and not the person: the bar's tablet is the bar's on every shift.
const useBoardFilter = create(
  persist(() => ({ outletIds: [] }), {
    name: 'boardFilter',
    storage: createJSONStorage(() => storage),
  }),
);

/** Those of `outlets` that the board is narrowed to. None means all of them. */
export function useChosenOutlets(outlets) {
  const outletIds = useBoardFilter((filter) => filter.outletIds);
  return outlets.filter(({ id }) => outletIds.includes(id));
}

export const chooseOutlets = (outlets) =>
  useBoardFilter.setState({ outletIds: outlets.map(({ id }) => id) });
