import { imageErrorMessages } from '@headgate/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker } from '@/adapters/inspection';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.75;
/** Below quality 1 the picker recompresses the full bitmap itself, which exhausts memory at 50 megapixels. */
const pickerOptions: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

async function downscalePhoto({ assets }: ImagePicker.ImagePickerResult): Promise<string | null> {
  if (!assets?.[0]) return null;
  const { uri, width, height } = assets[0];
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return result.uri;
  } finally {
    context.release();
  }
}

function throwUnreadableError(cause: unknown): never {
  throw new Error(imageErrorMessages.unreadable, { cause });
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'library') {
      return ImagePicker.launchImageLibraryAsync(pickerOptions)
        .then(downscalePhoto)
        .catch(throwUnreadableError);
    }
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      throw new Error('Headgate may not use the camera. Allow it in your phone’s settings.');
    }
    return ImagePicker.launchCameraAsync(pickerOptions)
      .then(downscalePhoto)
      .catch((cause: unknown) => {
        throw new Error('The photo could not be taken. Try again.', { cause });
      });
  },
  async recoverPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? downscalePhoto(result).catch(throwUnreadableError) : null;
  },
};
