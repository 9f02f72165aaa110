export const MAX_IMAGE_BYTES = 15 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;

export const imageVariants = ['full', 'thumbnail'] as const;
export type ImageVariant = (typeof imageVariants)[number];

/** User-facing text for each cause for which an image is refused. */
export const imageErrorMessages = {
  unreadable: 'This file is not a photo that can be read. Use a JPEG, PNG or WebP image.',
  tooManyBytes: 'This photo is larger than 15 MB.',
  tooManyPixels: 'This photo has more than 50 megapixels.',
} as const;
