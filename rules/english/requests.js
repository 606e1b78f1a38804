export const requests = {
  request_changed: 'This request has changed in the meantime',
};
