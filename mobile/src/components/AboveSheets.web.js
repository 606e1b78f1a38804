import { createPortal } from 'react-dom';

/** The web's sheets are drawn outside the app's root, over all that is in it. */
export const AboveSheets = ({ children }) => createPortal(children, document.body);
