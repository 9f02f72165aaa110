import { FRAME_WIDTH, HOME_POSITION } from '@headgate/dev/simulator/camera/footage';
import { renderFrame } from '@headgate/dev/simulator/camera/scene';
import sharp from 'sharp';
import { cameraFixtures, respondUnavailable, withholdResponse } from '../apps/server/test/testCamera';
import { test as baseTest, expect, getTestInstant } from './support/fixtures';

const test = baseTest.extend(cameraFixtures);
/** Upper bound of the mean channel difference that H.264 and JPEG compression cause. */
const MAX_COMPRESSION_ERROR = 6;

async function openCamera(phone, user) {
  await phone.signIn(user);
  await phone.pressButton('Video');
  await phone.pressButton(/^Mill Check upstream/);
}

async function openFullScreen(phone, user) {
  await openCamera(phone, user);
  await phone.pressButton('Full screen');
  await expect(phone.getText('Live')).toBeVisible();
}

const getVideo = (page) => page.getByTitle('Camera video').contentFrame().locator('video');
const getPlaybackSeconds = (page) => getVideo(page).evaluate((video) => video.currentTime);

async function readVideoFrame(page) {
  const dataUrl = await getVideo(page).evaluate((video) => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: video.videoWidth,
      height: video.videoHeight,
    });
    canvas.getContext('2d').drawImage(video, 0, 0);
    return canvas.toDataURL();
  });
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Returns the mean channel difference between `image` and the scene as drawn at the camera's home position. */
async function measureSceneDifference(image) {
  const [actual, expected] = await Promise.all(
    [sharp(image), renderFrame({ scene: 'gate', position: HOME_POSITION, width: FRAME_WIDTH })].map(
      (picture) => picture.resize(160, 90).removeAlpha().raw().toBuffer(),
    ),
  );
  return actual.reduce((sum, value, index) => sum + Math.abs(value - expected[index]), 0) / actual.length;
}

async function holdJoystick(page, offsetX, offsetY) {
  const { x, y, width, height } = await page.getByRole('group', { name: /joystick/ }).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 4 });
}

test('acceptance 10, snapshot: the frame on screen appears in the gallery with its time', async ({
  page,
  phone,
  server,
  district,
  camera,
}) => {
  await openFullScreen(phone, district.lead.user);
  const initialSeconds = await getPlaybackSeconds(page);
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(initialSeconds + 0.5);
  await phone.pressButton('Snapshot');
  await expect(phone.getText('Snapshot saved')).toBeVisible();

  const [snapshot] = (await district.lead.get(camera.snapshotsPath)).items;
  expect(Date.parse(snapshot.takenAt)).toBeGreaterThan(Date.parse(getTestInstant('09:00')));
  expect(Date.parse(snapshot.takenAt)).toBeLessThan(server.clock.now());
  const image = await district.lead.get(`/media/${snapshot.imageRef}`);
  expect((await sharp(image).metadata()).width).toBe(FRAME_WIDTH);
  expect(await measureSceneDifference(image)).toBeLessThan(MAX_COMPRESSION_ERROR);

  const time = snapshot.takenAt.slice(11, 16);
  await phone.pressButton('Exit full screen');
  await phone.pressButton(`Snapshot, Today ${time}`);
  await expect(phone.dialog.getByText(`Today ${time} · Day Lead`)).toBeVisible();
  await expect(phone.dialog.locator('img')).toHaveJSProperty('naturalWidth', FRAME_WIDTH);
});

test('a failed upload survives a restart, and its retry stores the original frame and time', async ({
  page,
  phone,
  server,
  district,
  camera,
}) => {
  await openFullScreen(phone, district.lead.user);
  phone.setConnected(false);
  await phone.pressButton('Snapshot');
  await expect(phone.getText('Snapshot not saved, retry')).toBeVisible();
  const failedAtMs = server.clock.now();

  camera.intercept = respondUnavailable;
  server.clock.setTime(getTestInstant('11:00'));
  phone.setConnected(true);
  await page.reload();
  await phone.pressButton('Video');
  await phone.pressButton(/^Mill Check upstream/);
  await phone.pressButton('Retry snapshot');
  await expect(phone.getButton(/^Snapshot, Today 09:0/)).toBeVisible();
  await expect(phone.getText('Snapshot not saved, retry')).toBeHidden();
  const { items } = await district.lead.get(camera.snapshotsPath);
  expect(items).toHaveLength(1);
  expect(Date.parse(items[0].takenAt)).toBeLessThan(failedAtMs);
  expect(await measureSceneDifference(await district.lead.get(`/media/${items[0].imageRef}`))).toBeLessThan(
    MAX_COMPRESSION_ERROR,
  );
});

test('neither a blank capture nor a discarded one becomes a gallery item', async ({
  page,
  phone,
  district,
  camera,
}) => {
  await openFullScreen(phone, district.lead.user);
  await page.route('**/snapshots', (route) => route.abort(), { times: 1 });
  await phone.pressButton('Snapshot');
  await phone.pressButton('Discard');
  await phone.dialog.getByRole('button', { name: 'Discard' }).click();
  await expect(phone.getText('Snapshot not saved, retry')).toBeHidden();

  await getVideo(page).evaluate(() => void (CanvasRenderingContext2D.prototype.drawImage = () => {}));
  await phone.pressButton('Snapshot');
  await expect(phone.getText(/^Snapshot not saved, retry.*blank/)).toBeVisible();
  await phone.pressButton('Exit full screen');
  await expect(phone.getText('No snapshots yet')).toBeVisible();
  // A colleague's snapshot appears without a refresh.
  await camera.uploadSnapshot(await district.addUser('inspector'), { takenAt: getTestInstant('08:15') });
  await expect(phone.getButton(/^Snapshot, /)).toHaveText(['08:15']);
});

test('a joystick drag repeats ContinuousMove, ends with Stop and moves the picture', async ({
  page,
  phone,
  district,
  camera,
}) => {
  await openFullScreen(phone, district.lead.user);
  const measurePicture = async () => measureSceneDifference(await readVideoFrame(page));
  expect(await measurePicture()).toBeLessThan(MAX_COMPRESSION_ERROR);
  const requests = [];
  page.on('request', (request) => request.url().endsWith('/ptz') && requests.push(request.postDataJSON()));

  await holdJoystick(page, 70, 0);
  await expect
    .poll(() => camera.ptzCalls.filter(({ velocity }) => velocity.pan === 1).length)
    .toBeGreaterThan(2);
  await page.mouse.up();
  await expect.poll(() => requests.at(-1)).toEqual({ pan: 0, tilt: 0, zoom: 0 });
  await expect.poll(() => camera.listOperations().at(-1)).toBe('Stop');
  expect(camera.ptzCalls[0]).toMatchObject({ operation: 'ContinuousMove', velocity: { tilt: 0, zoom: 0 } });
  await expect.poll(measurePicture).toBeGreaterThan(2 * MAX_COMPRESSION_ERROR);

  await page.setViewportSize({ width: 844, height: 390 });
  for (const [activate, velocity] of [
    [() => phone.pressButton('Zoom in'), { pan: 0, tilt: 0, zoom: 1 }],
    [() => phone.getButton('Tilt up').press('Enter'), { pan: 0, tilt: 1, zoom: 0 }],
  ]) {
    camera.ptzCalls.length = 0;
    await activate();
    await expect.poll(() => camera.ptzCalls.map((call) => call.velocity)).toContainEqual(velocity);
    await expect.poll(() => camera.listOperations().at(-1)).toBe('Stop');
  }
});

test('losing the connection while steering stops the camera and queues nothing', async ({
  page,
  phone,
  district,
  camera,
}) => {
  await openFullScreen(phone, (await district.addUser('inspector')).user);
  await holdJoystick(page, 0, 70);
  await expect.poll(() => camera.ptzCalls.at(-1)?.velocity.tilt).toBe(-1);
  phone.setConnected(false);
  await expect(phone.getText('Needs connection')).toBeVisible();
  await expect(phone.getButton('Zoom in')).toBeDisabled();
  await expect.poll(() => camera.listOperations().at(-1)).toBe('Stop');

  camera.ptzCalls.length = 0;
  phone.setConnected(true);
  await expect(phone.getButton('Zoom in')).toBeEnabled();
  expect(camera.listOperations()).not.toContain('ContinuousMove');
});

test('an offline or frozen camera is never labelled live, and Retry recovers', async ({
  page,
  phone,
  district,
  camera,
}) => {
  camera.intercept = withholdResponse;
  await openCamera(phone, district.lead.user);
  await expect(phone.getText('Connecting to the camera…')).toBeVisible();
  await expect(phone.getText('Camera offline')).toBeVisible();
  camera.intercept = undefined;
  await phone.pressButton('Retry');
  await expect(phone.getText('Live')).toBeVisible();

  const stalePlaylist = await (await fetch(camera.streamUrl)).text();
  camera.intercept = ({ url }, reply) => url.endsWith('.m3u8') && reply.send(stalePlaylist);
  await expect(phone.getText('Picture frozen, reconnecting…')).toBeVisible();
  await expect(phone.getText('Live')).toBeHidden();

  // A new player plays the stale playlist's last segments, which must not count as live either.
  await phone.pressButton('Back');
  const pageMessages = await page.evaluateHandle(() => {
    const messages = [];
    addEventListener('message', ({ data }) => messages.push(data.json));
    return messages;
  });
  await phone.pressButton(/^Mill Check upstream/);
  await expect(phone.getText('Not live')).toBeVisible();
  expect((await pageMessages.jsonValue()).join()).toContain('"unconfirmed"');
  expect((await pageMessages.jsonValue()).join()).not.toContain('"live"');
  camera.intercept = undefined;
  await expect(phone.getText('Live')).toBeVisible();
});

test('playback and steering stop in the background and when the screen is left', async ({
  page,
  phone,
  district,
  camera,
}) => {
  const setVisibility = (value) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await openFullScreen(phone, district.lead.user);
  await holdJoystick(page, -70, 0);
  await expect.poll(() => camera.ptzCalls.at(-1)?.velocity.pan).toBe(-1);
  await setVisibility('hidden');
  await expect(getVideo(page)).toHaveJSProperty('readyState', 0);
  await expect.poll(() => camera.listOperations().at(-1)).toBe('Stop');
  await page.mouse.up();
  await setVisibility('visible');
  await expect(phone.getText('Live')).toBeVisible();
  await phone.pressButton('Exit full screen');
  await phone.pressButton('Back');
  await expect(page.getByTitle('Camera video')).toHaveCount(0);
});

test('a station and its gate link to a fixed camera, whose controls follow the role', async ({
  page,
  phone,
  district,
  gate,
  addCamera,
}) => {
  const camera = await addCamera({ stationId: gate.station.id, name: '<b>Weir</b> & "Co"', ptz: false });
  await phone.signIn(district.lead.user);
  await phone.pressButton(/^East Lateral/);
  await phone.pressButton(/^<b>Weir<\/b> & "Co"/);
  await phone.pressButton('Back');
  await phone.pressButton(/^East Lateral Gate/);
  await phone.pressButton('Watch video');
  await phone.pressButton('Full screen');
  await expect(phone.getButton('Snapshot')).toBeEnabled();
  const controls = page.getByRole('button', { name: /^(Pan|Tilt|Zoom|Snapshot)/ });
  await expect(controls).toHaveCount(1);
  await district.admin.patch(camera.path, { ptz: true });
  await expect(controls).toHaveCount(7);
  await district.admin.patch(`/users/${district.lead.user.id}`, { role: 'viewer' });
  await expect(controls).toHaveCount(0);
  await expect(phone.getText('Live')).toBeVisible();
  await district.admin.delete(camera.path);
  await expect(phone.getText('This camera was deleted')).toBeVisible();
});
