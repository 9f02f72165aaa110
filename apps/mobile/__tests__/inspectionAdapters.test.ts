import { imageErrorMessages } from '@headgate/domain';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { inspectionAdapters } from '@/adapters/native/inspectionAdapters';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const { fileStore, locationProvider, photoPicker } = inspectionAdapters;

test('a saved file outlives its source in the cache directory', async () => {
  const source = new File(Paths.cache, 'picked.jpg');
  source.write('jpeg bytes');
  await fileStore.saveFile('photo.jpg', source.uri);
  source.delete();
  const uri = await fileStore.findFileUri('photo.jpg');
  expect(uri.startsWith(Paths.document.uri)).toBe(true);
  expect(await new File(uri).text()).toBe('jpeg bytes');

  await fileStore.deleteFile('photo.jpg');
  await fileStore.deleteFile('photo.jpg');
  expect(await fileStore.findFileUri('photo.jpg')).toBeNull();
});

test('React Native’s FormData turns an image part into a file part', async () => {
  const form = new (jest.requireActual('react-native/Libraries/Network/FormData').default)();
  const uri = 'data:image/jpeg;base64,/9j/';
  form.append('file', await fileStore.createImagePart(uri));
  expect(form.getParts()).toMatchObject([
    {
      uri,
      headers: { 'content-type': 'image/jpeg', 'content-disposition': expect.stringContaining('filename=') },
    },
  ]);
});

test.each([
  [false, { status: 'granted' }, 'disabled'],
  [true, { status: 'undetermined' }, 'undetermined'],
  [true, { status: 'denied' }, 'denied'],
  [true, { status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
  [true, { status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
  [true, { status: 'granted', android: { accuracy: 'fine' } }, 'granted'],
])('location services %s with permission %j is %s', async (isEnabled, permission, expected) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  expect(await locationProvider.getAccess()).toBe(expected);
});

test('a cached fix keeps its age, a new one gets the phone’s time, and an invalid one is dropped', async () => {
  jest.useFakeTimers({ now: 900_000 });
  const onFix = jest.fn();
  await locationProvider.watchPosition(onFix, jest.fn());
  const [options, reportLocation] = Location.watchPositionAsync.mock.lastCall;
  for (const [timestamp, accuracy] of [
    [1000, 5],
    [1000, 5],
    [600_000, 5],
    [601_000, -1],
  ]) {
    reportLocation({ timestamp, coords: { latitude: 1, longitude: 2, accuracy } });
  }
  jest.useRealTimers();
  expect(options.distanceInterval).toBe(0);
  expect(onFix.mock.calls.map(([{ atMs }]) => atMs)).toEqual([1000, 1000, 900_000]);
});

describe('photoPicker', () => {
  const result = { canceled: false, assets: [{ uri: 'file:///large.heic', width: 6000, height: 8000 }] };
  const image = { saveAsync: async () => ({ uri: 'file:///small.jpg' }), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: jest.fn(async () => image), release: jest.fn() };
  beforeEach(() => ImageManipulator.manipulate.mockReturnValue(context));

  test('asks for the camera, picks at full quality and downscales the longer edge', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(result);
    ImagePicker.requestCameraPermissionsAsync
      .mockResolvedValueOnce({ granted: false })
      .mockResolvedValue({ granted: true });
    await expect(photoPicker.pickPhoto('camera')).rejects.toThrow('settings');
    expect(await photoPicker.pickPhoto('camera')).toBe('file:///small.jpg');
    expect(ImagePicker.launchCameraAsync.mock.calls).toMatchObject([[{ quality: 1 }]]);
    expect(context.resize).toHaveBeenCalledWith({ height: 2048 });
  });

  test('distinguishes a cancelled pick from an unreadable file', async () => {
    ImagePicker.launchImageLibraryAsync
      .mockResolvedValueOnce({ canceled: true, assets: null })
      .mockResolvedValue(result);
    expect(await photoPicker.pickPhoto('library')).toBeNull();
    context.renderAsync.mockRejectedValueOnce(new Error('decode failed'));
    await expect(photoPicker.pickPhoto('library')).rejects.toThrow(imageErrorMessages.unreadable);
  });

  test('recovers the photo of a killed app', async () => {
    ImagePicker.getPendingResultAsync
      .mockResolvedValueOnce(result)
      .mockResolvedValue({ code: 'ERR', message: '' });
    expect([await photoPicker.recoverPhoto(), await photoPicker.recoverPhoto()]).toEqual([
      'file:///small.jpg',
      null,
    ]);
  });
});
