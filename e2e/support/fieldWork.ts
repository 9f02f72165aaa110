export function setPosition(phone, { lat, lng }, accuracy = 9) {
  return phone.page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

/** Picks a file named photo.jpg with the content `buffer` on the check-in form. */
export async function choosePhoto(phone, buffer) {
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.pressButton('Choose photo'),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
