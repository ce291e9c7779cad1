// Shared by the server, app and browser tests, so it imports no test framework.
import sharp from 'sharp';

interface JpegOptions {
  width?: number;
  height?: number;
  /** The EXIF orientation, from 1 to 8. */
  orientation?: number;
  hasGpsTags?: boolean;
}

const GPS_TAGS = {
  GPSLatitudeRef: 'S',
  GPSLatitude: '26/1 6/1 0/1',
  GPSLongitudeRef: 'E',
  GPSLongitude: '28/1 3/1 0/1',
};

/** Creates a JPEG whose stored pixels are red in the left half and blue in the right half. */
export function createJpeg({ width = 80, height = 60, orientation, hasGpsTags }: JpegOptions = {}) {
  const image = sharp({ create: { width: Math.ceil(width / 2), height, channels: 3, background: 'red' } })
    .extend({ right: Math.floor(width / 2), background: 'blue' })
    .jpeg();
  if (orientation) image.withMetadata({ orientation });
  if (hasGpsTags) image.withExif({ IFD3: GPS_TAGS });
  return image.toBuffer();
}

/** Returns which half of a createJpeg image is at the top right: red if it was rotated clockwise, else blue. */
export async function getTopRightColor(jpeg: Buffer) {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  return data.readUInt8((info.width - 1) * info.channels) > 128 ? 'red' : 'blue';
}
