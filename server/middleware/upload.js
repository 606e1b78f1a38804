import multer from 'multer';

import { invalid, tooLarge } from '../refusal.js';

export const LARGEST_FILE_BYTES = 10 * 1024 * 1024;
const ENVELOPE_BYTES = 256 * 1024;

/** A route's `readBody` for one multipart file, which its schema then finds as `file`. */
export function upload(field) {
  const read = multer({
    limits: { fileSize: LARGEST_FILE_BYTES, files: 1, fields: 20, fieldSize: 64 * 1024 },
  }).single(field);
  const overLimit = () => tooLarge('file_too_large');

  return (req, res, done) => {
    if (req.headers['content-length'] > LARGEST_FILE_BYTES + ENVELOPE_BYTES)
      return done(overLimit());
    read(req, res, (error) => {
      if (error?.code === 'LIMIT_FILE_SIZE') return done(overLimit());
      done(error || !req.file ? invalid(field, 'one_file') : undefined);
    });
  };
}
