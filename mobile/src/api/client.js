import { serverUrl } from '../config/server';
import { i18n } from '../locales';
import { createHttp } from '../services/http';
import { toast } from '../stores/feedback';
import { currentToken, endSession, setStayEnded } from '../stores/session';

/** Acts on the server's word that the session is over, whether by HTTP or by socket. */
export async function heedSessionEnd(reason) {
  if (reason === 'stay_ended') setStayEnded(true);
  if (reason === 'signed_out') {
    await endSession({ wipe: false });
    toast(i18n.t('errors.signed_out'), 'info');
  }
}

export const api = createHttp({
  baseURL: serverUrl,
  getToken: currentToken,
  onRefusal: ({ error }, token) => token && token === currentToken() && heedSessionEnd(error),
});

/**
 * Creates a record once per `clientId`. A 200 means that an earlier try got through and its reply
 * was lost, so `correct(record)` gives that record the values which the form holds now.
 */
export async function createOrCorrect(path, fields, correct) {
  const { status, data } = await api.post(path, fields);
  return status === 200 ? correct(data) : data;
}
