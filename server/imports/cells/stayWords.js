import { asTyped, glossary, isPlaceholder, readCode, readText, readWord, wordKey } from './text.js';

// Opera puts the kind of guarantee (GCC, NON, 6PM) in the status of a stay that has not begun.
const STATUSES = glossary([
  [
    'booked',
    'booked, ok, new, modified, upcoming, arriving soon, arriving today, arriving tomorrow, confirmed, not confirmed, unconfirmed, pending, reserved, reservation, res, resv, definite, tentative, guaranteed, non guaranteed, due in, duin, arrival, arriving, expected, gcc, gco, gtd, gdp, non, 6pm, dipesan, dikonfirmasi, terkonfirmasi, konfirmasi, reservasi',
  ],
  [
    'in_house',
    'in house, currently hosting, checking out today, checked in, check in, ckin, arrived, started, stayover, occupied, due out, duot, menginap, sedang menginap, sudah check in',
  ],
  [
    'checked_out',
    'checked out, check out, ckot, ckout, departed, past guest, completed, sudah check out, selesai',
  ],
  ['cancelled', 'cancelled, canceled, cancel, cxl, cxld, canc, no show, nosh, batal, dibatalkan'],
  ['waitlisted', 'waitlist, waitlisted, waiting list, wl, inquiry, enquiry, daftar tunggu'],
]);

const BY_WHOM = /(?<=^(cancell?ed|dibatalkan))[\s_(-]+(by|oleh)[\s_].*/i;

export const readStatus = (cell) =>
  readWord(readText(cell).replace(BY_WHOM, ''), STATUSES, 'unknown_status');

export const isStatus = (cell) => STATUSES.has(wordKey(cell.replace(BY_WHOM, '')));

export const readReference = (cell) => (isPlaceholder(cell) ? undefined : readCode(cell));

export const readVilla = (cell) => (isPlaceholder(cell) ? undefined : readText(cell));

/** The same for `0012`, `12` and `Villa 12`. */
export const villaKey = (number) =>
  asTyped(number)
    .replace(/^(villa|vila|room|kamar)?\s*(no\b\.?|#)?/i, '')
    .split(/(?<=\d)[\s.,/-]+(?=\d)/)
    .map((part) => wordKey(part).replace(/(?<!\d)0+(?=\d)/g, ''))
    .join('-');
