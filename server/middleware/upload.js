import multer from 'multer';
import pLimit from 'p-limit';

import { invalid, tooLarge } from '../refusal.js';

export const LARGEST_FILE_BYTES = 10 * 1024 * 1024;
const ENVELOPE_BYTES = 256 * 1024;
// The app shrinks a photo to less than this, so its own never wait behind large ones.
const SMALL_BYTES = 1.5 * 1024 * 1024;
const AT_ONCE = { small: 16, large: 1 };
const STALLED_MS = 20_000;

// multer's own keeps every chunk and then copies them all, which doubles the memory.
const inOneBuffer = {
  _handleFile(req, { stream }, done) {
    const room = Math.min(req.headers['content-length'] ?? Infinity, LARGEST_FILE_BYTES);
    const buffer = Buffer.alloc(room);
    let size = 0;
    stream.on('data', (chunk) => (size += chunk.copy(buffer, size)));
    // For once it has been read. Otherwise several wait in memory for the next full collection.
    const release = () => structuredClone(null, { transfer: [buffer.buffer] });
    stream.on('end', () => done(null, { buffer: buffer.subarray(0, size), size, release }));
  },
  _removeFile: (req, file, done) => done(null),
};

/** A route's `readBody` for one multipart file, which its schema then finds as `file`. */
export function upload(field) {
  const read = multer({
    storage: inOneBuffer,
    limits: { fileSize: LARGEST_FILE_BYTES, files: 1, fields: 20, fieldSize: 64 * 1024 },
  }).single(field);
  const overLimit = () => tooLarge('file_too_large');

  const lines = { small: pLimit(AT_ONCE.small), large: pLimit(AT_ONCE.large) };

  function readFile(req, res, done) {
    const { timeout = 0 } = req.socket;
    req.setTimeout(STALLED_MS);
    read(req, res, (error) => {
      req.setTimeout(timeout);
      if (error?.code === 'LIMIT_FILE_SIZE') return done(overLimit());
      done(error || !req.file ? invalid(field, 'one_file') : undefined);
    });
  }

  return (req, res, done) => {
    const length = req.headers['content-length'];
    if (length > LARGEST_FILE_BYTES + ENVELOPE_BYTES) return done(overLimit());

    // A file is in memory until it is answered, so the others wait unread.
    lines[length <= SMALL_BYTES ? 'small' : 'large'](async () => {
      if (req.socket.destroyed) return done(invalid(field, 'one_file'));
      const answered = new Promise((resolve) => res.once('close', resolve));
      readFile(req, res, done);
      await answered;
    });
  };
}
