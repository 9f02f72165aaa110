import sharp from 'sharp';

/** Returns a sharp pipeline of a plain image. */
export function createTestImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#3a7ca5' } });
}

/** Returns a multipart body with the part `file`, followed by the text `fields`. Only a Buffer is sent as a file. */
export function createUploadForm(file, fields = {}) {
  const form = new FormData();
  form.append('file', Buffer.isBuffer(file) ? new File([file], 'photo.jpg', { type: 'image/jpeg' }) : file);
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}
