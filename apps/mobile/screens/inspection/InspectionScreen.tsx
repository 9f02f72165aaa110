import type { ReactNode } from 'react';

export function InspectionScreen(): ReactNode {
  return null;
}
