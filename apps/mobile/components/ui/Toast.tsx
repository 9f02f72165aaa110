import { getToneColor, radii, spacing, type Tone } from '@headgate/theme';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';
import { useTopMargin } from '@/hooks/useScreenMargins';
import { playOutcomeHaptic } from '@/utils/haptics';
import { createStore, useStore } from '@/utils/store';
import { Row } from './Stack';
import { Text } from './Text';

const TOAST_DURATION_MS = 3000;

const toastStore = createStore<{ message: string; tone: Tone } | null>(null);

/** Confirms an outcome briefly. An error that needs action belongs next to its control instead. */
export function showToast(message: string, tone: Tone = 'success'): void {
  playOutcomeHaptic(tone === 'success');
  AccessibilityInfo.announceForAccessibility(message);
  toastStore.setValue({ message, tone });
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const top = useTopMargin();
  const toast = useStore(toastStore);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => toastStore.setValue(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const Icon = toast.tone === 'success' ? CircleCheck : TriangleAlert;
  return (
    <Row role="status" style={[styles.toast, { top }]}>
      <View>
        <Icon size={18} color={getToneColor(colors, toast.tone)} />
      </View>
      <Text variant="item">{toast.message}</Text>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Leaves the back button visible.
  toast: {
    position: 'absolute',
    left: 68,
    right: spacing.gutter,
    minHeight: 46,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.summary,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 24px rgba(0,0,0,0.22)',
    pointerEvents: 'none',
  },
}));
