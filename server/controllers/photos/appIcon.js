import { GROUND, NAVY } from '@concierge/rules/brand';

import { findRow } from '../../models/rows.js';
import { squareIcon } from './reencode.js';

export const ICON_PIXELS = 512;

const latestByDatabase = new WeakMap();

/** The logo as a home screen's icon, drawn once for each logo. Null if there is none. */
export async function getAppIcon({ database, resort: { logoPhotoId } }) {
  if (!logoPhotoId) return null;
  if (latestByDatabase.get(database)?.logoPhotoId !== logoPhotoId) {
    const icon = findRow(database.reader, 'photos', logoPhotoId).then(({ bytes }) =>
      squareIcon(bytes, ICON_PIXELS),
    );
    latestByDatabase.set(database, { logoPhotoId, icon });
    icon.catch(() => latestByDatabase.delete(database));
  }
  return latestByDatabase.get(database).icon;
}

/** The web app manifest. A browser fetches the icon again only when its address changes. */
export const describeWebApp = ({ resort }) => ({
  name: resort.name,
  short_name: resort.name,
  start_url: '/app/',
  scope: '/app/',
  display: 'standalone',
  background_color: GROUND,
  theme_color: NAVY,
  icons: [
    {
      src: resort.logoPhotoId ? `/resort/icon?logo=${resort.logoPhotoId}` : '/app/icon-512.png',
      sizes: `${ICON_PIXELS}x${ICON_PIXELS}`,
      type: 'image/png',
    },
  ],
});
