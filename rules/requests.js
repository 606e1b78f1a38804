export const REQUEST_STATUSES = ['open', 'in_progress', 'done'];
export const ROOM_STATUSES = ['none', 'dnd', 'clean_requested'];

export const nextRequestStatus = (status) => REQUEST_STATUSES[REQUEST_STATUSES.indexOf(status) + 1];
