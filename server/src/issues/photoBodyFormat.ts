import { promisify } from 'node:util';
import multer, { MulterError } from 'multer';
import { ProblemError } from '../http/problems';
import type { BodyFormat } from '../http/requestBody';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const MAX_OVERHEAD_BYTES = 64 * 1024;

const parseMultipart = promisify(
  multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 } }).single('photo'),
);

/** Multipart with one file, whose bytes become the body's `photo`. */
export const PHOTO_BODY_FORMAT: BodyFormat = {
  contentType: 'multipart/form-data',
  maxBytes: MAX_PHOTO_BYTES + MAX_OVERHEAD_BYTES,
  oversizeCode: 'photo_too_large',
  parse: async (request, response) => {
    await parseMultipart(request, response).catch((error: unknown) => {
      const isTooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
      throw new ProblemError(isTooLarge ? 'photo_too_large' : 'malformed_request');
    });
    const fields = request.body as Record<string, unknown> | undefined;
    request.body = { ...fields, photo: request.file?.buffer };
  },
};
