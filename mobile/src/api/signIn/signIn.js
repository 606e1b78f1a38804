import { i18n } from '../../locales';
import { hasStayEnded } from '../../stores/session';
import { api } from '../client';
import { revoke } from './revoke';

export const requestSession = async (details) => (await api.post('/auth/session', details)).data;

/** Resolves with 0, or with the minutes to wait if the address has had all its codes for now. */
export async function requestEmailCode(email) {
  const { headers } = await api.post('/auth/otp', { email, language: i18n.language });
  return Math.ceil((headers['retry-after'] ?? 0) / 60);
}

/** Until the guest has said who they are, the token is not the app's session. */
export async function chooseGuest({ token }, guestId) {
  const { guest } = (await api.post('/auth/choice', { guestId }, { token })).data;
  return { token, guest };
}

export const abandonSession = ({ token }) => revoke(token);

/** Asks the server, since a phone that was last opened during its stay has not heard that it ended. */
export const isStayOver = () =>
  api.get('/me').then(({ data }) => data.stay.status === 'checked_out', hasStayEnded);

/** With no answer, the card is taken to be the guest's own. */
export const isOwnCard = (code) =>
  api.post('/auth/card', { code }).then(
    ({ data }) => data.isOwn,
    () => true,
  );

export const changePassword = (passwords) => api.post('/staff/password', passwords);
