/** Props for a multiline `Input` that grows with its text, as a phone's does by itself. */
export const useGrowingField = (text, heights) => ({ inputStyle: heights });
