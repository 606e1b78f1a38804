import { createPersonalStore } from './personalStore';

const useDrafts = createPersonalStore('drafts', () => ({}));

export const useDraftText = (place) => useDrafts((drafts) => drafts[place] ?? '');

export const draftText = (place) => useDrafts.getState()[place] ?? '';

/** An empty draft is left out of what is saved. */
export const setDraftText = (place, text) => useDrafts.setState({ [place]: text || undefined });
