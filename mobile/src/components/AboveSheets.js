/** On a phone, being drawn after the sheets is enough. */
export const AboveSheets = ({ children }) => children;
