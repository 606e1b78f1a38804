import { showGuide } from '../controllers/guide.js';
import { signedIn } from './roles.js';

export const routes = [{ route: 'GET /guide', allow: signedIn, run: showGuide }];
