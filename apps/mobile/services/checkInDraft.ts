import type { LocationFix } from '@headgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PhotoPicker, PhotoSource } from '@/adapters/inspection';

/** A check-in between the tap on "Check in" and its save. */
export interface CheckInDraft {
  districtId: string;
  workOrderId: string;
  stationId: string;
  pointName: string;
  /** Taken at the tap, so that walking off for a photo does not void the check-in. */
  fix: LocationFix;
  distanceM: number;
  note: string;
  photoUri: string | null;
}

function getDraftKey(userId: string): string {
  return `headgate.checkInDraft.v1.${userId}`;
}

/** Keeps `draft` in storage while the picker is open, because Android may kill the app meanwhile. */
export async function pickDraftPhoto(
  photoPicker: PhotoPicker,
  userId: string,
  draft: CheckInDraft,
  source: PhotoSource,
): Promise<string | null> {
  // A draft that cannot be stored must not prevent the photo.
  await Promise.allSettled([AsyncStorage.setItem(getDraftKey(userId), JSON.stringify(draft))]);
  return photoPicker.pickPhoto(source).finally(() => AsyncStorage.removeItem(getDraftKey(userId)));
}

/** Returns, once, the draft that was interrupted in `pickDraftPhoto`, with its photo if that can be recovered. */
export async function recoverDraft(photoPicker: PhotoPicker, userId: string): Promise<CheckInDraft | null> {
  const json = await AsyncStorage.getItem(getDraftKey(userId));
  if (!json) return null;
  await AsyncStorage.removeItem(getDraftKey(userId));
  return {
    ...(JSON.parse(json) as CheckInDraft),
    photoUri: await photoPicker.recoverPhoto().catch(() => null),
  };
}
