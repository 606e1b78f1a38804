import { MENU } from '../menu';
import { refetch } from '../queryClient';

export const menuEvents = { 'menu.update': () => refetch(MENU) };
