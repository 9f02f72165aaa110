import type { ReactNode } from 'react';
import { CameraScreen } from '@/screens/video/CameraScreen';
import { CamerasScreen } from '@/screens/video/CamerasScreen';
import { Stack } from './stack';

export type VideoParams = { Cameras: { stationId: string } | undefined; Camera: { cameraId: string } };

export function useVideoRoutes(): ReactNode {
  return (
    <>
      <Stack.Screen name="Cameras" component={CamerasScreen} />
      <Stack.Screen name="Camera" component={CameraScreen} />
    </>
  );
}
