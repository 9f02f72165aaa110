import { randomUUID } from 'node:crypto';
import { imageErrorMessages, MAX_IMAGE_BYTES } from '@headgate/domain';
import sharp from 'sharp';
import { expect } from 'vitest';
import { matchError, test } from '../../../test/fixtures';
import { createTestImage, createUploadForm } from '../../../test/imageFixtures';
import { encodeImage } from './images';
import { storeImage } from './service';

const jpeg = await createTestImage(1200, 900).jpeg().toBuffer();

test('an upload is stored upright, without metadata and with a thumbnail', async ({ lead }) => {
  const rotatedJpeg = await createTestImage(1200, 900)
    .withExif({ IFD0: { Artist: 'Inspector' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const upload = await lead.request('POST', '/media', createUploadForm(rotatedJpeg));
  expect(upload.status).toBe(201);

  const response = await lead.request('GET', `/media/${upload.body.id}`);
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  const metadata = await sharp(response.body).metadata();
  expect([metadata.width, metadata.height, metadata.exif]).toEqual([900, 1200, undefined]);
  const thumbnail = await lead.get(`/media/${upload.body.id}?variant=thumbnail`);
  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 360, height: 480 });
});

test('a repeated upload with a client id stores one image', async ({ server, district, lead }) => {
  const id = randomUUID();
  const uploadImage = (client, bytes) => client.request('POST', '/media', createUploadForm(bytes, { id }));
  const responses = await Promise.all([uploadImage(lead, jpeg), uploadImage(lead, jpeg)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect(await server.query('SELECT id FROM media')).toEqual([{ id }]);

  const conflict = matchError(409, 'ID_CONFLICT');
  expect(await uploadImage(lead, await createTestImage().png().toBuffer())).toMatchObject(conflict);
  expect(await uploadImage(await district.addUser('inspector'), jpeg)).toMatchObject(conflict);
});

test('a file that is not an image, or is too large, is refused with its cause', async ({ server, lead }) => {
  const cases = [
    [Buffer.from('canal notes'), 400, 'unreadable'],
    [Buffer.alloc(0), 400, 'unreadable'],
    [jpeg.subarray(0, jpeg.length / 2), 400, 'unreadable'],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400, 'unreadable'],
    [Buffer.concat([jpeg], MAX_IMAGE_BYTES + 1), 413, 'tooManyBytes'],
    [Buffer.concat([jpeg], 2 * MAX_IMAGE_BYTES), 413, 'tooManyBytes'],
    [await createTestImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer(), 413, 'tooManyPixels'],
  ];
  for (const [bytes, status, cause] of cases) {
    expect(await lead.request('POST', '/media', createUploadForm(bytes))).toMatchObject({
      status,
      body: { details: { fields: { file: imageErrorMessages[cause] } } },
    });
  }
  expect(await server.query('SELECT id FROM media')).toEqual([]);
});

test('a malformed upload is a 400', async ({ lead }) => {
  const twoFiles = createUploadForm(jpeg);
  twoFiles.append('file', new Blob([jpeg]), 'second.jpg');
  const truncatedPart = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
  const requests = [
    [undefined],
    [{ file: 'text' }],
    [new FormData()],
    [twoFiles],
    [truncatedPart, { 'content-type': 'multipart/form-data; boundary=edge' }],
    [truncatedPart, { 'content-type': 'multipart/form-data' }],
  ];
  for (const [body, headers] of requests) {
    expect(await lead.request('POST', '/media', body, headers)).toMatchObject(
      matchError(400, 'VALIDATION_FAILED'),
    );
  }
});

test('an upload is private, and a district image is readable in its district only', async ({
  server,
  district,
  lead,
}) => {
  const viewer = await district.addUser('viewer');
  const otherDistrict = await server.addDistrict();
  const upload = await lead.post('/media', createUploadForm(jpeg));
  const image = await encodeImage(jpeg);
  const districtImage = await server.context.runTransaction((tx) =>
    storeImage(tx, server.context, image, { uploadedBy: lead.user.id, districtId: district.id }),
  );
  const clients = [lead, viewer, server.admin, otherDistrict.lead, server.anonymous];
  const getStatuses = ({ id }) =>
    Promise.all(clients.map(async (client) => (await client.request('GET', `/media/${id}`)).status));

  expect(await getStatuses(upload)).toEqual([200, 404, 404, 404, 401]);
  expect(await getStatuses(districtImage)).toEqual([200, 200, 200, 404, 401]);
  expect((await viewer.request('POST', '/media', createUploadForm(jpeg))).status).toBe(403);
});
