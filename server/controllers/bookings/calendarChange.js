import { to } from '../audiences.js';

/** Tells open calendars and time pickers that what is offered, when or by whom has changed. */
export const announceCalendarChange = (tx) => tx.announce('calendar.update', {}, [to.everyone]);
