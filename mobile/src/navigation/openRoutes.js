// The screens that need no sign-in. They are apart from routes.js so that the web fetches them first.
import { TagLinkScreen } from '../screens/orders/cart/TagLinkScreen';
import { CardLinkScreen } from '../screens/signIn/CardLinkScreen';
import { EmailSignInScreen } from '../screens/signIn/EmailSignInScreen';
import { StaffSignInScreen } from '../screens/signIn/StaffSignInScreen';

/** Open to everyone, since they are printed on welcome cards and tags. */
export const PRINTED_ROUTES = {
  '/sign-in': () => CardLinkScreen,
  '/spot/:code': () => TagLinkScreen,
};

export const SIGNED_OUT_ROUTES = {
  '/email-sign-in': () => EmailSignInScreen,
  '/staff-sign-in': () => StaffSignInScreen,
};
