import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useCameras } from '@/hooks/useCameras';
import { useAppNavigation } from '@/navigation/types';
import { getCameraBadge, getCameraIcon } from './videoStatus';

export function StationCameraRows({ stationId }: { stationId: string }): ReactNode {
  const navigation = useAppNavigation();
  return useCameras(stationId).data?.map((camera) => (
    <ListRow
      key={camera.id}
      icon={getCameraIcon(camera)}
      tone={getCameraBadge(camera).tone}
      title={camera.name}
      subtitle={camera.online ? 'Watch live video' : 'Camera offline'}
      onPress={() => navigation.navigate('Camera', { cameraId: camera.id })}
    />
  ));
}
