export const operations = {
  charges_held:
    'Since the restore, this stay’s charges are held. Say on Room charges whether they were already posted',
  charges_not_held: 'Someone has already answered for these charges',
  clock_changed: 'The server’s clock has changed since. Check it again',
};
