import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

interface GlowProps {
  color: string;
  opacity: number;
  size: number;
  top: number;
  right: number;
}

export function Glow({ color, opacity, size, top, right }: GlowProps): ReactNode {
  const gradientId = `glow${useId().replace(/\W/g, '')}`;
  return (
    <View style={{ position: 'absolute', top, right, pointerEvents: 'none' }}>
      <Svg width={size} height={size} viewBox="0 0 2 2">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={1} cy={1} r={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
