import type { ReactNode } from 'react';

export function StationCameraRows(_props: { stationId: string }): ReactNode {
  return null;
}
