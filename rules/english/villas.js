export const villas = {
  villa_left:
    'You have checked out of your villa. We can still bring an order to a sun bed, and the front desk is here to help',
  villa_not_ready:
    'Your villa isn’t quite ready yet. Meanwhile we can bring an order to a sun bed, and the front desk is here to help',
  villa_set_dnd: 'Villa {{number}} has just set Do Not Disturb',
  villa_asked_for_cleaning: 'Villa {{number}} has just asked to be cleaned',
};
