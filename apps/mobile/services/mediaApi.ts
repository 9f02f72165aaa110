import { type ImageVariant, MINUTE_MS } from '@headgate/domain';
import type { FileStore } from '@/adapters/inspection';
import { api, getApiHeaders, getApiUrl } from './apiClient';

/** With one bar of signal, a photo needs longer than the timeout of other requests. */
const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

interface ImageUpload {
  path: string;
  /** File URI or `data:image/jpeg;base64,` URL. */
  uri: string;
  fields?: Record<string, string>;
}

/** Posts `fields` and the image, as the part `file`, and returns the response body. */
export async function uploadImage<Result>(
  fileStore: FileStore,
  { path, uri, fields = {} }: ImageUpload,
  config?: { timeout?: number; headers?: Record<string, string> },
): Promise<Result> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', await fileStore.createImagePart(uri));
  return (await api.post<Result>(path, form, { timeout: UPLOAD_TIMEOUT_MS, ...config })).data;
}

export function getMediaSource(
  mediaId: string,
  variant: ImageVariant,
): { uri: string; headers: Record<string, string> } {
  return { uri: getApiUrl(`/media/${mediaId}?variant=${variant}`), headers: getApiHeaders() };
}
