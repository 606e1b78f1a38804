import { asTyped, glossary, readWord, wordKey } from './text.js';

// Opera puts the kind of guarantee (GCC, NON, 6PM) in the status of a stay that has not begun.
const STATUSES = glossary([
  [
    'booked',
    'booked, confirmed, not confirmed, unconfirmed, pending, reserved, reservation, res, resv, definite, tentative, guaranteed, non guaranteed, due in, duin, arrival, arriving, expected, gcc, gco, gtd, gdp, non, 6pm, dipesan, dikonfirmasi, terkonfirmasi, konfirmasi, reservasi',
  ],
  [
    'in_house',
    'in house, checked in, check in, ckin, arrived, started, stayover, occupied, due out, duot, menginap, sedang menginap, sudah check in',
  ],
  ['checked_out', 'checked out, check out, ckot, ckout, departed, sudah check out, selesai'],
  ['cancelled', 'cancelled, canceled, cancel, cxl, cxld, canc, no show, nosh, batal, dibatalkan'],
]);

export const readStatus = (cell) => readWord(cell, STATUSES, 'unknown_status');

/** The same for `0012`, `12` and `Villa 12`. */
export const villaKey = (number) =>
  asTyped(number)
    .replace(/^(villa|vila|room|kamar)?\s*(no\b\.?|#)?/i, '')
    .split(/(?<=\d)[\s.,/-]+(?=\d)/)
    .map((part) => wordKey(part).replace(/(?<!\d)0+(?=\d)/g, ''))
    .join('-');
