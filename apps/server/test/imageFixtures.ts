import sharp from 'sharp';

/** Returns a sharp pipeline of a plain image. */
export function createTestImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#3a7ca5' } });
}

/** Returns a multipart body with the part `file`, followed by the text `fields`. */
export function createUploadForm(bytes, fields = {}) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}
