import { byId, text } from '@concierge/rules/fields';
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
    input: byId,
    run: dismissAnnouncement,
  },
  {
    route: 'POST /staff/announcements',
    allow: frontDesk,
    input: announcementSchema,
    run: postAnnouncement,
  },
  { route: 'DELETE /staff/announcements/:id', allow: frontDesk, input: byId, run: endAnnouncement },
];
