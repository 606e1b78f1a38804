// A phone's navigators hide a covered screen without taking its size away.
export const layerPresentation = 'card';
export const layerLayout = ({ children }) => children;
