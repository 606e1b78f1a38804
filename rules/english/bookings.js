export const bookings = {
  slot_taken: 'That time was just taken',
  cutoff_passed: 'Please message the desk',
  slot_withdrawn: 'That time is no longer offered',
  slot_outside_stay: 'Bookings must end by noon on the day of check-out',
  slot_passed: 'That time has passed',
  slot_too_soon: 'Please book at least an hour ahead',
  booking_after_check_out: 'You have checked out. Please message the desk to book',
  booking_cancelled: 'This booking is cancelled',
  booking_completed: 'This booking is completed',
  booking_not_started: 'This booking has not started yet',
  slot_of_another_resource: 'Choose another time for {{name}}',
};
