export const operations = {
  charges_not_held: 'Someone has already answered for these charges',
  clock_changed: 'The server’s clock has changed since. Check it again',
};
