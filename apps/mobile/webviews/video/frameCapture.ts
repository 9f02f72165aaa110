const MAX_FRAME_WIDTH = 2560;
const JPEG_QUALITY = 0.9;
const MIN_CHANNEL_DIFFERENCE = 4;

/** True if all RGBA `pixels` have one colour, which is what a failed read of a video frame yields. */
export function isBlankFrame(pixels: Uint8ClampedArray): boolean {
  return pixels.every((value, index) => Math.abs(value - (pixels[index % 4] ?? 0)) < MIN_CHANNEL_DIFFERENCE);
}

/** Returns the frame on screen as a JPEG data URL, or null if it is blank or cannot be read. */
export function captureFrame(video: HTMLVideoElement): string | null {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context || video.videoWidth === 0) return null;
  canvas.width = Math.min(video.videoWidth, MAX_FRAME_WIDTH);
  canvas.height = (canvas.width * video.videoHeight) / video.videoWidth;
  context.drawImage(video, 0, 0, canvas.width, canvas.height);
  try {
    const { data } = context.getImageData(0, 0, canvas.width, canvas.height);
    return isBlankFrame(data) ? null : canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  } catch {
    // Native HLS playback can taint the canvas.
    return null;
  }
}
