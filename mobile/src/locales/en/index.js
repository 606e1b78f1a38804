import bookings from './bookings.json';
import catalogue from './catalogue.json';
import charges from './charges.json';
import common from './common.json';
import dietary from './dietary.json';
import imports from './imports.json';
import inbox from './inbox.json';
import menu from './menu.json';
import messages from './messages.json';
import notices from './notices.json';
import orders from './orders.json';
import requests from './requests.json';
import shell from './shell.json';
import signIn from './signIn.json';
import stays from './stays.json';
import translations from './translations.json';
import villas from './villas.json';

export const en = {
  bookings,
  catalogue,
  charges,
  common,
  dietary,
  imports,
  inbox,
  menu,
  messages,
  notices,
  orders,
  requests,
  shell,
  signIn,
  stays,
  translations,
  villas,
};
