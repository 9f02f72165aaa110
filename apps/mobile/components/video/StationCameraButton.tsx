import type { ReactNode } from 'react';

export function StationCameraButton(_props: { stationId: string }): ReactNode {
  return null;
}
