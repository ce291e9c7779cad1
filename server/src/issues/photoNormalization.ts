import sharp from 'sharp';
import { ProblemError } from '../http/problems';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_INPUT_PIXELS = 50_000_000;
const MAX_EDGE_PX = 1600;
// Above the app's 70, so that encoding a second time adds little loss.
const JPEG_QUALITY = 80;

export interface NormalizedPhoto {
  content: Buffer;
  width: number;
  height: number;
}

function rejectCorruptPhoto(): never {
  throw new ProblemError('photo_corrupt');
}

/** Decodes the whole JPEG and encodes it again: upright, within MAX_EDGE_PX and without metadata. */
export async function normalizePhoto(upload: Buffer): Promise<NormalizedPhoto> {
  // The part's MIME type is only the client's claim. This check also keeps the bytes from sharp's other decoders.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) throw new ProblemError('photo_not_jpeg');

  const image = sharp(upload, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectCorruptPhoto);
  if (width * height > MAX_INPUT_PIXELS) throw new ProblemError('photo_too_large');

  const { data, info } = await image
    .resize(MAX_EDGE_PX, MAX_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectCorruptPhoto);
  return { content: data, width: info.width, height: info.height };
}
