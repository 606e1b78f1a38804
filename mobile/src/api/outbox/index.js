import { dietaryKinds } from './dietary';
import { menuKinds } from './menu';
import { messagingKinds } from './messaging';

export const outboxKinds = { ...dietaryKinds, ...menuKinds, ...messagingKinds };
