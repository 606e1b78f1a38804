import { guideSectionSchema } from '@concierge/rules/catalogue/records';

import { to } from '../audiences.js';
import { recordSaver } from './saveRecords.js';

export const saveGuideSections = recordSaver({
  table: 'guideSections',
  schema: guideSectionSchema,
  isOrdered: true,
  prepare: () => (section) => section,
  afterwards: (tx) => tx.announce('resort.update', {}, [to.everyone]),
});
