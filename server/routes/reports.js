import { z } from 'zod';

import { date } from '@concierge/rules/fields';

import { writeDayCsv } from '../controllers/reports/dayFile.js';
import { describeDay } from '../controllers/reports/dayReport.js';
import { admins } from './roles.js';

const input = z.object({ date: date.optional() });

export const routes = [
  { route: 'GET /staff/report', allow: admins, input, run: describeDay },
  {
    route: 'GET /staff/report/csv',
    allow: admins,
    input,
    run: writeDayCsv,
    send: (res, csv) => res.type('csv').send(csv),
  },
];
