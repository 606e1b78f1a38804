import { showServerError } from '../../components/form';
import { i18n } from '../../locales';
import { datesOf } from './stayViews';

/** As `showServerError`, but names the stay that is in the way, in the reader's language. */
export const showStayError = (format) => (form, error) => {
  const { inTheWay } = error;
  if (!inTheWay) return showServerError(form, error);
  const values = { name: inTheWay.lastName, dates: datesOf(inTheWay, format) };
  form.setError('villaId', { message: i18n.t('stays.form.takenBy', values) });
};
