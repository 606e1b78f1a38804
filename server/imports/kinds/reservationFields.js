import { readDate } from '../cells/dates.js';
import { readNeeds } from '../cells/needs.js';
import { readReference, readStatus, readVilla } from '../cells/stayWords.js';
import { readEmails, readParagraphs, readText, words } from '../cells/text.js';

export const reservationFields = {
  reference: {
    headings: words(
      'reference, confirmation no, confirmation number, conf no, reservation number, reservation no, booking reference, booking ref, booking number, booking no, book number, confirmation code, reservation code, booking code, reservation id, booking id, res no, res id, confirmation, conf, ref, ref no, reference no, reference number, nomor reservasi, no reservasi, kode reservasi, nomor konfirmasi, no konfirmasi, kode booking, no booking, nomor pemesanan, kode pemesanan, referensi, no referensi, reservation, booking, code, kode',
    ),
    read: readReference,
  },
  fullName: {
    headings: words(
      'full name, full name no shr ind, guest name, guest names, guest full name, lead guest, primary guest, nama lengkap, nama tamu, name, nama, guest, tamu, customer name, customer',
    ),
    read: readText,
    isRequired: true,
    unless: 'lastName',
  },
  lastName: {
    headings: words(
      'last name, guest last name, surname, family name, nama belakang, nama keluarga, marga, last',
    ),
    read: readText,
  },
  firstName: {
    headings: words(
      'first name, guest first name, given name, given names, forename, nama depan, first',
    ),
    read: readText,
  },
  villa: {
    headings: words(
      'villa number, villa no, room number, room no, disp room no, nomor villa, nomor vila, no villa, no vila, nomor kamar, no kamar, villa, vila, room, kamar, space number, unit number, unit',
    ),
    read: readVilla,
    isRequired: true,
    mayBeEmpty: true,
  },
  checkIn: {
    headings: words(
      'check in date, arrival date, date of arrival, arr date, trunc begin, begin date, tanggal check in, tgl check in, tanggal masuk, tgl masuk, tanggal kedatangan, tanggal datang, tanggal tiba, check in, arrival, arrive, arr, kedatangan, masuk, tiba, start date, from',
    ),
    read: readDate,
    isRequired: true,
  },
  checkOut: {
    headings: words(
      'check out date, departure date, date of departure, dep date, trunc end, tanggal check out, tgl check out, tanggal keluar, tgl keluar, tanggal keberangkatan, tanggal berangkat, tanggal pulang, check out, departure, depart, dep, keberangkatan, keluar, berangkat, end date, to',
    ),
    read: readDate,
    isRequired: true,
  },
  status: {
    headings: words(
      'reservation status, booking status, resv status, res status, short resv status, status reservasi, reservation state, booking state, stay status, status pemesanan, status booking, status',
    ),
    read: readStatus,
  },
  email: {
    headings: words('guest email, email, email address, alamat email, surel'),
    read: readEmails,
  },
  phone: {
    headings: words(
      'mobile, mobile number, phone, phone number, phone no, telephone, tel, whatsapp, nomor hp, no hp, hp, nomor telepon, no telepon, no telp, telepon',
    ),
    read: readText,
  },
  dietary: {
    headings: words(
      'dietary, dietary needs, dietary requirements, dietary restrictions, diet, allergies, allergy, allergens, food allergies, alergi, alergen, pantangan',
    ),
    read: readNeeds,
    isList: true,
  },
  dietaryNote: {
    headings: words('dietary note, dietary notes, allergy notes, catatan diet, catatan alergi'),
    read: readParagraphs,
    isList: true,
  },
};
