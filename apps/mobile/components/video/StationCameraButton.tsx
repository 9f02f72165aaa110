import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useCameras } from '@/hooks/useCameras';
import { useAppNavigation } from '@/navigation/types';
import { getCameraIcon } from './videoStatus';

/** Opens the station's camera, or the list of its cameras if it has several. */
export function StationCameraButton({ stationId }: { stationId: string }): ReactNode {
  const navigation = useAppNavigation();
  const cameras = useCameras(stationId).data ?? [];
  const camera = cameras.find(({ online }) => online) ?? cameras[0];
  if (!camera) return null;
  return (
    <IconButton
      icon={getCameraIcon(camera)}
      label="Watch video"
      onPress={() =>
        cameras.length > 1
          ? navigation.navigate('Cameras', { stationId })
          : navigation.navigate('Camera', { cameraId: camera.id })
      }
    />
  );
}
