import admin from './admin.json';
import bookings from './bookings.json';
import common from './common.json';
import dietary from './dietary.json';
import identity from './identity.json';
import imports from './imports.json';
import kitchen from './kitchen.json';
import menu from './menu.json';
import messaging from './messaging.json';
import notices from './notices.json';

export const en = {
  admin,
  bookings,
  common,
  dietary,
  identity,
  imports,
  kitchen,
  menu,
  messaging,
  notices,
};
