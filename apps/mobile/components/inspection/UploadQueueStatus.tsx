import type { ReactNode } from 'react';

export function UploadQueueStatus(): ReactNode {
  return null;
}
