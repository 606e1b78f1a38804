import { meKey } from '../guests';
import { refetch } from '../queryClient';
import { staysKey } from '../stays';

export const identityEvents = {
  'stay.update': (_, person) => refetch(person.role === 'guest' ? meKey : staysKey),
  'guest.dietary': () => refetch(staysKey),
};
