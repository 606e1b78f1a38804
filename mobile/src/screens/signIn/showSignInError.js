import { showServerError } from '../../components/form/showServerError';
import { i18n } from '../../locales';

/** As `showServerError`, but a throttle says how long it lasts and who can lift it. */
export function showSignInError(form, error) {
  if (!error.retryAfterSeconds) return showServerError(form, error);
  const count = Math.ceil(error.retryAfterSeconds / 60);
  form.setError('root.server', { message: i18n.t('signIn.guest.throttled', { count }) });
}
