import { randomUUID } from 'node:crypto';

import Papa from 'papaparse';

import { sampleResort } from './sampleResort.js';

export function resortWith(details) {
  const file = sampleResort();
  return { ...file, resort: { ...file.resort, ...details } };
}

export const TEN_AND_TEN = { servicePercent: 10, taxPercent: 10 };

export const adjust = (desk, stayId, amountIdr, more) =>
  desk.post(`/staff/reservations/${stayId}/charges`, {
    clientId: randomUUID(),
    amountIdr,
    description: 'Goodwill',
    ...more,
  });

export const fetchStatement = async (desk, stayId) =>
  (await desk.get(`/staff/reservations/${stayId}/charges`).expect(200)).body;

export const fetchReport = async (admin, date) =>
  (await admin.get(`/staff/report?date=${date}`).expect(200)).body;

export const fetchFile = async (desk, { id }) =>
  (await desk.get(`/staff/postings/${id}/csv`).expect(200)).text;

export const rowsIn = (csv) =>
  Papa.parse(csv, {
    header: true,
    skipEmptyLines: true,
    dynamicTyping: (name) => /IDR|Value/.test(name),
  }).data;

export const exportAll = async (desk) =>
  (await desk.post('/staff/postings', { clientId: randomUUID() }).expect(201)).body;

export const book = async (guest, slotId, partySize = 1) =>
  (await guest.post('/bookings', { clientId: randomUUID(), slotId, partySize }).expect(201)).body;
