import { serverUrl } from '../config/server';

/** With `width`, of the stored copy that is that many pixels wide. */
export const photoAddress = (photoId, width) =>
  `${serverUrl}/photos/${photoId}${width ? `?width=${width}` : ''}`;
