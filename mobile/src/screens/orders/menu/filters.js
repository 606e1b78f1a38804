import { create } from 'zustand';

export const ALL_OUTLETS = '';

const NO_FILTERS = { outletId: ALL_OUTLETS, search: '', hideConflicts: false };

/** A store, so that a chip or a key draws only its own control and the list again. */
export const useFilters = create(() => NO_FILTERS);

export const setFilters = (change) => useFilters.setState(change);

export const clearFilters = () => setFilters(NO_FILTERS);
