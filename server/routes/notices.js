import { byId, id, text } from '@concierge/rules/fields';
import { announcementSchema } from '@concierge/rules/notices';
import { z } from 'zod';

import * as announcements from '../controllers/notices/announcement.js';
import { listNotices, markNoticeSeen, savePushToken } from '../controllers/notices/notices.js';
import { allowing, frontDesk, guests, signedIn } from './roles.js';

// One that has since been replaced is no fault, so only the id's form is checked.
const anAnnouncement = z.object({ id });

export const routes = [
  ...allowing(guests, [
    { route: 'GET /notices', run: listNotices },
    { route: 'POST /notices/:id/seen', input: byId, run: markNoticeSeen },
    {
      route: 'PATCH /guest/push-token',
      input: z.object({ pushToken: text(4096).nullable() }),
      run: savePushToken,
    },
    {
      route: 'POST /announcements/:id/dismiss',
      input: anAnnouncement,
      run: announcements.dismissAnnouncement,
    },
  ]),
  { route: 'GET /announcement', allow: signedIn, run: announcements.showAnnouncement },
  ...allowing(frontDesk, [
    {
      route: 'POST /staff/announcements',
      input: announcementSchema,
      run: announcements.postAnnouncement,
    },
    {
      route: 'DELETE /staff/announcements/:id',
      input: anAnnouncement,
      run: announcements.endAnnouncement,
    },
  ]),
];
