import { radii } from '@headgate/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '@/contexts/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Omits the divider, for use outside a `ListCard`. */
  isStandalone?: boolean;
}

/** The whole row is the switch, so that it can be hit with gloves. */
export function ToggleRow({ isOn, onChange, isStandalone, ...props }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-label={props.title}
      aria-checked={isOn}
      style={isStandalone && styles.standalone}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  standalone: { borderTopWidth: 0, minHeight: 44, paddingVertical: 0 },
  track: { width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  activeTrack: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 3px rgba(0,0,0,0.3)',
  },
}));
