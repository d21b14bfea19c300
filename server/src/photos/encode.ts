import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { ApiError, refused } from '../core/errors';

/** An ordinary JPEG, as cameras make, is shrunk while it is read. Any other kind may be held in memory whole. */
const MAX_MEGAPIXELS = { ordinaryJpeg: 120, other: 25 };
const MAX_SIDE = 20_000;
const STORED_SIDE = 1280;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

/** Decoding takes memory, and threads that password checks also need. */
const decoding = pLimit(1);
sharp.cache(false);

function notAPhoto(): never {
  throw refused('not_a_photo', "That file can't be read as a photo. Use a JPEG, PNG or WebP image.", 'file');
}

function checkSize({ format, isProgressive, width, height }: Metadata): void {
  const most = MAX_MEGAPIXELS[format === 'jpeg' && !isProgressive ? 'ordinaryJpeg' : 'other'];
  if (width * height > most * 1e6)
    throw new ApiError(413, 'too_large', `A photo of that kind can have at most ${most} megapixels.`);
  if (Math.max(width, height) > MAX_SIDE)
    throw new ApiError(413, 'too_large', `A photo can be at most ${MAX_SIDE} pixels wide or tall.`);
}

/** A small, upright JPEG with none of the original's metadata, such as where it was taken. */
export async function encodePhoto(original: Buffer): Promise<Buffer> {
  if (original.length === 0) notAPhoto();
  // Phones write harmless faults that the default level would refuse.
  const image = sharp(original, { failOn: 'error', limitInputPixels: false });
  const header = await image.metadata().catch(notAPhoto);
  if (!ACCEPTED_FORMATS.includes(header.format)) notAPhoto();
  checkSize(header);
  return decoding(() =>
    image
      .autoOrient()
      .resize(STORED_SIDE, STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer()
      .catch(notAPhoto),
  );
}
