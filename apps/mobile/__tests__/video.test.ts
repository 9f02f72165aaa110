import { ptzVelocitySchema, ZERO_VELOCITY } from '@headgate/domain';
import { File } from 'expo-file-system';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import fc from 'fast-check';
import { videoAdapters } from '@/adapters/native/videoAdapters';
import { listGalleryRows } from '@/components/video/galleryRows';
import { getJoystickVelocity } from '@/components/video/joystickMath';
import { createPtzSender } from '@/services/ptzSender';
import { isBlankFrame } from '@/webviews/video/frameCapture';
import { getPlaybackStatus } from '@/webviews/video/playbackStatus';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));

describe('PTZ sender', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function createRecordingSender(latencyMs) {
    const recording = { velocities: [], inFlightCount: 0, maxInFlightCount: 0 };
    const setVelocity = createPtzSender(async (velocity) => {
      recording.velocities.push(velocity);
      recording.maxInFlightCount = Math.max(recording.maxInFlightCount, ++recording.inFlightCount);
      await new Promise((resolve) => setTimeout(resolve, latencyMs));
      recording.inFlightCount--;
    });
    return { recording, setVelocity };
  }

  test('repeats a held velocity and stops once', async () => {
    const { recording, setVelocity } = createRecordingSender(50);
    setVelocity({ pan: 1 });
    await jest.advanceTimersByTimeAsync(1100);
    setVelocity({ pan: 0 });
    await jest.advanceTimersByTimeAsync(5000);
    expect(recording.velocities.map(({ pan }) => pan)).toEqual([1, 1, 1, 0]);
  });

  test('drops velocities that were replaced during a slow request', async () => {
    const { recording, setVelocity } = createRecordingSender(3000);
    for (const axes of [{ pan: 1 }, { pan: -1 }, { zoom: 1 }, ZERO_VELOCITY]) setVelocity(axes);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(recording.velocities).toEqual([{ ...ZERO_VELOCITY, pan: 1 }, ZERO_VELOCITY]);
  });

  test('any gesture has one request in flight at a time and ends with a stop', () => {
    const step = fc.tuple(fc.constantFrom('pan', 'tilt', 'zoom'), fc.constantFrom(-1, 0, 0.5), fc.nat(600));
    return fc.assert(
      fc.asyncProperty(fc.array(step), fc.nat(900), async (steps, latencyMs) => {
        const { recording, setVelocity } = createRecordingSender(latencyMs);
        setVelocity({ pan: 1 });
        for (const [axis, value, durationMs] of steps) {
          setVelocity({ [axis]: value });
          await jest.advanceTimersByTimeAsync(durationMs);
        }
        setVelocity(ZERO_VELOCITY);
        await jest.runAllTimersAsync();
        expect([recording.maxInFlightCount, recording.velocities.at(-1)]).toEqual([1, ZERO_VELOCITY]);
      }),
      { seed: 7, numRuns: 40 },
    );
  });
});

test('the joystick rests near its centre, and otherwise yields a valid velocity towards the thumb', () => {
  expect(getJoystickVelocity(0.1, -0.1)).toEqual({ pan: 0, tilt: 0 });
  expect(getJoystickVelocity(0, -3)).toEqual({ pan: 0, tilt: 1 });
  const offset = fc.double({ min: -20, max: 20, noNaN: true });
  fc.assert(
    fc.property(offset, offset, (x, y) => {
      const { pan, tilt } = ptzVelocitySchema.parse({ ...getJoystickVelocity(x, y), zoom: 0 });
      return pan * x >= 0 && tilt * y <= 0;
    }),
    { seed: 7 },
  );
});

test.each([
  [false, 5000, 'advancing', 'loading'],
  [false, 16_000, 'advancing', 'failed'],
  [true, 0, 'advancing', 'live'],
  [true, 1600, 'advancing', 'stalled'],
  [true, 0, 'unchanged', 'unconfirmed'],
  [true, 0, 'ended', 'recording'],
  [true, 0, 'failed', 'failed'],
])('hasFrame %s, idle for %d ms, playlist %s: %s', (hasFrame, idleMs, playlistState, expectedStatus) => {
  expect(getPlaybackStatus({ hasFrame, idleMs, playlistState })).toBe(expectedStatus);
});

test('a frame of one colour is blank, and a night scene is not', () => {
  const createPixels = (...colors) => Uint8ClampedArray.from(colors.flat());
  expect(isBlankFrame(createPixels([0, 0, 0, 0], [0, 0, 0, 0]))).toBe(true);
  expect(isBlankFrame(createPixels([0, 135, 0, 255], [1, 136, 0, 255]))).toBe(true);
  expect(isBlankFrame(createPixels([2, 2, 3, 255], [9, 10, 14, 255]))).toBe(false);
});

test('gallery rows break at midnight in the district’s zone', () => {
  const snapshots = ['09:00', '07:00', '06:00', '05:59'].map((time) => ({
    takenAt: `2027-07-13T${time}:00Z`,
  }));
  expect(listGalleryRows(snapshots, 'America/Boise').map((row) => [row.date, row.snapshots.length])).toEqual([
    ['2027-07-13', 2],
    [undefined, 1],
    ['2027-07-12', 1],
  ]);
});

test('the native adapter unlocks rotation and returns to portrait', async () => {
  await videoAdapters.setRotationAllowed(true);
  await videoAdapters.setRotationAllowed(false);
  expect(lockAsync.mock.calls).toEqual([[OrientationLock.DEFAULT], [OrientationLock.PORTRAIT_UP]]);
});

test('the native adapter writes the decoded content of a data URL', async () => {
  const uri = videoAdapters.createTemporaryFile('frame.jpg', 'data:image/jpeg;base64,/9j/4A==');
  expect([...(await new File(uri).bytes())]).toEqual([0xff, 0xd8, 0xff, 0xe0]);
});
