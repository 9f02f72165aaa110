import { GATE_ICON_PATHS } from '@headgate/theme';
import type { ComponentType, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

interface IconProps {
  size?: number;
  color?: string;
}

/** A Lucide icon or `GateIcon`. */
export type IconComponent = ComponentType<IconProps>;

export function GateIcon({ size = 24, color }: IconProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={GATE_ICON_PATHS.join('')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
