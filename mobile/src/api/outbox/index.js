import { dietaryKinds } from './dietary';
import { messagingKinds } from './messages';
import { menuKinds } from './orders';

export const outboxKinds = { ...dietaryKinds, ...menuKinds, ...messagingKinds };
