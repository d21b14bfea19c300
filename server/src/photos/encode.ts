import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError, refused } from '../core/errors';

const MAX_MEGAPIXELS = 120;
const LONGEST_SIDE = 1280;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

/** Decoding takes memory, and threads that password checks also need. */
const decoding = pLimit(2);

function notAPhoto(): never {
  throw refused('not_a_photo', "That file can't be read as a photo. Use a JPEG, PNG or WebP image.", 'file');
}

/** A small, upright JPEG with none of the original's metadata, such as where it was taken. */
export function encodePhoto(original: Buffer): Promise<Buffer> {
  return decoding(async () => {
    if (original.length === 0) notAPhoto();
    // Phones write harmless faults that the default level would refuse. Pixels are limited below.
    const image = sharp(original, { failOn: 'error', limitInputPixels: false });
    const { format, width, height } = await image.metadata().catch(notAPhoto);
    if (!ACCEPTED_FORMATS.includes(format)) notAPhoto();
    if (width * height > MAX_MEGAPIXELS * 1e6) {
      throw new ApiError(413, 'too_large', `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`);
    }
    return image
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer()
      .catch(notAPhoto);
  });
}
