import { showMenu } from '../controllers/menu.js';
import { sendShared } from '../middleware/replies.js';
import { signedIn } from './roles.js';

export const routes = [{ route: 'GET /menu', allow: signedIn, run: showMenu, send: sendShared }];
