import { createHash } from 'node:crypto';
import { imageErrorMessages, type ImageVariant, MAX_IMAGE_PIXELS } from '@headgate/domain';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError, createFieldError } from '../../errors';

const MAX_EDGE_PIXELS: Record<ImageVariant, number> = { full: 2560, thumbnail: 480 };
const JPEG_QUALITY = 82;
/** Raster formats only: the cost of rendering an SVG is not bounded by its dimensions. */
const ACCEPTED_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif', 'gif']);
/** Bounds decoder memory, and leaves threads of the libuv pool free for password hashing and file reads. */
const limitEncoding = pLimit(2);

export interface EncodedImage {
  sourceHash: string;
  variants: Record<ImageVariant, Buffer>;
}

export function createImageSizeError(cause: 'tooManyBytes' | 'tooManyPixels'): ApiError {
  const fieldMessage = imageErrorMessages[cause];
  return new ApiError('PAYLOAD_TOO_LARGE', `file: ${fieldMessage}`, { fields: { file: fieldMessage } });
}

function throwUnreadableError(): never {
  throw createFieldError('file', imageErrorMessages.unreadable);
}

function encodeVariant(source: Buffer, variant: ImageVariant): Promise<Buffer> {
  return sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(MAX_EDGE_PIXELS[variant], MAX_EDGE_PIXELS[variant], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwUnreadableError);
}

/**
 * Re-encodes `source` as upright JPEGs without metadata. Throws a 4xx `ApiError` unless it is an
 * image within the limits. It is slow, so call it before opening a transaction.
 */
export async function encodeImage(source: Buffer): Promise<EncodedImage> {
  if (source.length === 0) throwUnreadableError();
  const { format, width, height } = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableError);
  if (!ACCEPTED_FORMATS.has(format)) throwUnreadableError();
  if (width * height > MAX_IMAGE_PIXELS) throw createImageSizeError('tooManyPixels');

  return limitEncoding(async () => {
    const [full, thumbnail] = await Promise.all([
      encodeVariant(source, 'full'),
      encodeVariant(source, 'thumbnail'),
    ]);
    return { sourceHash: createHash('sha256').update(source).digest('hex'), variants: { full, thumbnail } };
  });
}
