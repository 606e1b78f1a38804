import { dishEditSchema } from '@concierge/rules/dishEdits';

import { editMenuItem } from '../controllers/catalogue/menuItems.js';
import { staff } from './roles.js';

export const routes = [
  { route: 'PATCH /staff/menu-items/:id', allow: staff, input: dishEditSchema, run: editMenuItem },
];
