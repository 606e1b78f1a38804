/** Props for the composer's `Input`. A phone's grows with its text by itself. */
export const useMessageField = () => ({});
