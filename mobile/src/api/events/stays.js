import { devicesKey, meKey } from '../guests';
import { refetch } from '../queryClient';
import { staysKey } from '../stays';

export const staysEvents = {
  'stay.update': (_, person) => refetch(person.role === 'guest' ? meKey : staysKey),
  'device.update': (_, person) =>
    refetch(person.role === 'guest' ? devicesKey : [...staysKey, 'one']),
  'stay.erased': () => refetch([]),
  'guest.dietary': () => refetch(staysKey),
};
