import { palettes } from '@headgate/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

const { primary, primaryHighlight } = palettes.light;

/** The glossy accent fill of primary buttons, the active tab and the logo. */
export function AccentSurface({ style, ...props }: ViewProps): ReactNode {
  return (
    <LinearGradient
      {...props}
      colors={[primaryHighlight, primary]}
      start={{ x: 0.1, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={style}
    />
  );
}
