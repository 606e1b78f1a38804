import { byId, id, text } from '@concierge/rules/fields';
import { announcementSchema } from '@concierge/rules/notices';
import { z } from 'zod';

import {
  dismissAnnouncement,
  endAnnouncement,
  postAnnouncement,
  showAnnouncement,
} from '../controllers/notices/announcement.js';
import { listNotices, markNoticeSeen, savePushToken } from '../controllers/notices/notices.js';
import { frontDesk, guests, signedIn } from './roles.js';

// One that has since been replaced is no fault, so only the id's form is checked.
const anAnnouncement = z.object({ id });

export const routes = [
  { route: 'GET /notices', allow: guests, run: listNotices },
  { route: 'POST /notices/:id/seen', allow: guests, input: byId, run: markNoticeSeen },
  {
    route: 'PATCH /guest/push-token',
    allow: guests,
    input: z.object({ pushToken: text(4096).nullable() }),
    run: savePushToken,
  },

  { route: 'GET /announcement', allow: signedIn, run: showAnnouncement },
  {
    route: 'POST /announcements/:id/dismiss',
    allow: guests,
    input: anAnnouncement,
    run: dismissAnnouncement,
  },
  {
    route: 'POST /staff/announcements',
    allow: frontDesk,
    input: announcementSchema,
    run: postAnnouncement,
  },
  {
    route: 'DELETE /staff/announcements/:id',
    allow: frontDesk,
    input: anAnnouncement,
    run: endAnnouncement,
  },
];
