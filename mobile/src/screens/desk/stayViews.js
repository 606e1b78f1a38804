/** A stay's status as the desk thinks of it today. */
export function standingOf({ status, checkIn, checkOut }, today) {
  if (status === 'booked' && checkIn <= today && today <= checkOut) return 'arriving';
  if (status === 'in_house' && checkOut === today) return 'leaving';
  if (status === 'in_house' && checkOut < today) return 'overdue';
  return status;
}

export const VIEWS = {
  all: () => true,
  arriving: (stay, today) => standingOf(stay, today) === 'arriving',
  inHouse: (stay) => stay.status === 'in_house',
  leaving: (stay, today) => ['leaving', 'overdue'].includes(standingOf(stay, today)),
  past: () => true,
};

export const datesOf = (stay, format) =>
  `${format.day(stay.checkIn)} – ${format.day(stay.checkOut)}`;
