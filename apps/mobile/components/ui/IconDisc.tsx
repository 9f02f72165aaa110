import { getToneColor, getToneTint, radii, type Tone } from '@headgate/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { IconComponent } from './icons';

interface IconDiscProps {
  icon: IconComponent;
  tone?: Tone | undefined;
  size?: number;
}

export function IconDisc({ icon: Icon, tone = 'neutral', size = 40 }: IconDiscProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: getToneTint(colors, tone) }]}>
      <Icon
        size={size * 0.47}
        color={tone === 'neutral' ? colors.textSecondary : getToneColor(colors, tone)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
