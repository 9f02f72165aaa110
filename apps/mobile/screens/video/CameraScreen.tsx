import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackScreen } from '@/components/ui/StackScreen';
import { CameraView } from '@/components/video/CameraView';
import { useCameras } from '@/hooks/useCameras';
import type { StackRouteProps } from '@/navigation/types';

export function CameraScreen({ route }: StackRouteProps<'Camera'>): ReactNode {
  const query = useCameras();
  const camera = query.data?.find(({ id }) => id === route.params.cameraId);
  if (camera) return <CameraView key={camera.id} camera={camera} />;
  return (
    <StackScreen title="Camera">
      <ScrollBody>
        <QueryView query={query} skeletonHeights={[200, 116, 116]}>
          {() => (
            <EmptyState
              icon={VideoOff}
              title="This camera was deleted"
              message="Go back to choose another one."
            />
          )}
        </QueryView>
      </ScrollBody>
    </StackScreen>
  );
}
