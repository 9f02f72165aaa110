import type { ReactNode } from 'react';

export function InspectionRuntime(): ReactNode {
  return null;
}
