import type { ReactNode } from 'react';

export function WaterUseScreen(): ReactNode {
  return null;
}
