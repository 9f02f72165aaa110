import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { createStyleHook } from '@/contexts/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';

const directions = [
  { label: 'Zoom in', icon: ZoomIn, zoom: 1 },
  { label: 'Zoom out', icon: ZoomOut, zoom: -1 },
];

interface ZoomButtonsProps {
  isDisabled: boolean;
  onChange: (velocity: { zoom: number }) => void;
}

/** Zooms for as long as a button is held. */
export function ZoomButtons({ isDisabled, onChange }: ZoomButtonsProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={14}>
      {directions.map(({ zoom, ...props }) => (
        <IconButton
          {...props}
          key={zoom}
          disabled={isDisabled}
          style={styles.button}
          onPressIn={() => {
            playSelectionHaptic();
            onChange({ zoom });
          }}
          onPressOut={() => onChange({ zoom: 0 })}
          // A screen reader's activation has no press-in and press-out.
          onPress={() => {
            onChange({ zoom });
            onChange({ zoom: 0 });
          }}
        />
      ))}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { width: 60, height: 60, backgroundColor: `${colors.surfaceRaised}E6` },
}));
