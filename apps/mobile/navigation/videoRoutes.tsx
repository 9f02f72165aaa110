import type { ReactNode } from 'react';

export type VideoParams = { Cameras: undefined; Camera: { cameraId: string } };

export function useVideoRoutes(): ReactNode {
  return null;
}
