export const charges = {
  nothing_to_post: 'Every charge has already been exported',
  amount_is_zero: 'Enter an amount other than zero',
  more_than_charged: 'That is more than is left of this line',
  only_credit_from_line: 'Only a credit can start from a line',
  booking_not_chargeable: 'This booking can’t be charged to the room',
  restock_not_chargeable: 'Only finishing a restock can charge the room',
  restock_already_done:
    'This restock was already finished, so nothing was charged. Ask the front desk to add the charge',
};
