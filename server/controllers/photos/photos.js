import { randomUUID } from 'node:crypto';

import { CATALOGUE_PICTURE_PIXELS, PICTURE_WIDTHS } from '@concierge/rules/photos';
import { DAY, toInstant } from '@concierge/rules/resortTime';

import {
  findPhotoCopy,
  findPhotoOwner,
  photoBytesOfStay,
  photoBytesSince,
  photoHolders,
} from '../../models/photos.js';
import { findRow, insertRow, insertRows } from '../../models/rows.js';
import { found, notFound, tooLarge } from '../../refusal.js';
import { concerns, mayCover, notTheirs } from '../guests/concerned.js';
import { Created, transaction } from '../transaction.js';
import { narrowerCopies, reencode } from './reencode.js';

// Some two hundred photos from a phone: for a whole stay, or for a member of staff each day.
export const PHOTO_ALLOWANCE_BYTES = 100e6;

async function requirePhotoAllowance({ db, actor, now }, bytes) {
  const used = actor.stay
    ? await photoBytesOfStay(db, actor.stay.id)
    : await photoBytesSince(db, actor.id, toInstant(now() - DAY));
  if (used + bytes > PHOTO_ALLOWANCE_BYTES) throw tooLarge('photo_limit');
}

const insertPhoto = transaction(async (tx, { copies, ...photo }) => {
  const { db } = tx;
  if (!photo.isPublic) await requirePhotoAllowance(tx, photo.bytes.length);
  await insertRow(db, 'photos', photo);
  await insertRows(
    db,
    'photoSizes',
    copies.map((copy) => ({ photoId: photo.id, ...copy })),
  );
});

const uploadAs =
  ({ isPublic, widths = [], ...encoding }) =>
  async (ctx, { file }) => {
    const id = randomUUID();
    const bytes = await reencode(file.buffer, encoding);
    file.release?.();
    await insertPhoto(ctx, {
      id,
      uploadedBy: ctx.actor.id,
      isPublic,
      contentType: `image/${encoding.format}`,
      createdAt: toInstant(ctx.now()),
      bytes,
      copies: await narrowerCopies(bytes, widths),
    });
    return new Created({ id });
  };

export const uploadPhoto = uploadAs({ isPublic: false, format: 'jpeg', longestSide: 2048 });

// WebP keeps a cut-out's transparency, and a menu full of them light.
export const uploadCataloguePicture = uploadAs({
  isPublic: true,
  format: 'webp',
  longestSide: CATALOGUE_PICTURE_PIXELS,
  widths: PICTURE_WIDTHS,
});

async function maySee(ctx, id, { uploadedBy }) {
  if (uploadedBy === ctx.actor.id) return true;
  const holders = await photoHolders(ctx.db, id);
  return holders.some((holder) => concerns(ctx.actor, holder) || mayCover(ctx, holder));
}

export async function getPhoto(ctx, { id, width }) {
  const owner = found(await findPhotoOwner(ctx.db, id));
  if (!owner.isPublic) {
    if (!ctx.actor) throw ctx.signInRefusal;
    if (!(await maySee(ctx, id, owner))) throw notTheirs(ctx.actor);
  }
  const copy = width && (await findPhotoCopy(ctx.db, id, width));
  return copy ?? found(await findRow(ctx.db, 'photos', id));
}

/** Attaching a photo shows it to others, so only whoever uploaded it may. */
export async function requireOwnPhoto({ db, actor }, photoId) {
  if (photoId && (await findPhotoOwner(db, photoId))?.uploadedBy !== actor.id) throw notFound();
}

/** A photo sent without words is stored with an empty body, and replies caption it in English. */
export const captioned = (body) => (body === '' ? { body: 'Photo', isPhotoOnly: true } : { body });

export const withPhotoUrl = (record) => ({
  ...record,
  ...captioned(record.body),
  photoUrl: record.photoId && `/photos/${record.photoId}`,
});
