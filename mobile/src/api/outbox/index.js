import { dietaryKinds } from './dietary';
import { messagesKinds } from './messages';
import { ordersKinds } from './orders';
import { requestsKinds } from './requests';

export const outboxKinds = { ...dietaryKinds, ...ordersKinds, ...messagesKinds, ...requestsKinds };
