export const charges = {
  nothing_to_post: 'Every charge has already been exported',
};
