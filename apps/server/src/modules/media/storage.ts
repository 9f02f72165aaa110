import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { type ImageVariant, imageVariants } from '@headgate/domain';
import type { EncodedImage } from './images';

function getImagePath(mediaDirectory: string, id: string, variant: ImageVariant): string {
  return join(mediaDirectory, id.slice(0, 2), `${id}.${variant}.jpg`);
}

/** Flushes to disk, because a phone deletes its own copy once the server has confirmed its check-in or snapshot. */
export async function writeImageFiles(
  mediaDirectory: string,
  id: string,
  image: EncodedImage,
): Promise<void> {
  await mkdir(dirname(getImagePath(mediaDirectory, id, 'full')), { recursive: true });
  await Promise.all(
    imageVariants.map((variant) =>
      writeFile(getImagePath(mediaDirectory, id, variant), image.variants[variant], { flush: true }),
    ),
  );
}

export function readImageFile(mediaDirectory: string, id: string, variant: ImageVariant): Promise<Buffer> {
  return readFile(getImagePath(mediaDirectory, id, variant));
}
