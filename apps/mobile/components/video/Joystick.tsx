import type { PtzVelocity } from '@headgate/domain';
import { heights, radii } from '@headgate/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';
import { getJoystickVelocity } from './joystickMath';

const RADIUS = 80;
const KNOB_RADIUS = 31;
const KNOB_TRAVEL = RADIUS - KNOB_RADIUS;
const ARROW_DISTANCE = RADIUS - heights.touchTarget / 2;

const directions = [
  { label: 'Tilt up', Icon: ChevronUp, x: 0, y: -1 },
  { label: 'Pan left', Icon: ChevronLeft, x: -1, y: 0 },
  { label: 'Pan right', Icon: ChevronRight, x: 1, y: 0 },
  { label: 'Tilt down', Icon: ChevronDown, x: 0, y: 1 },
];

interface JoystickProps {
  isDisabled: boolean;
  onChange: (velocity: Pick<PtzVelocity, 'pan' | 'tilt'>) => void;
}

/** The further the knob is dragged, the faster the camera turns. Screen readers step with the four arrows. */
export function Joystick({ isDisabled, onChange }: JoystickProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const knobOffset = useSharedValue({ x: 0, y: 0 });
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: knobOffset.get().x }, { translateY: knobOffset.get().y }],
  }));

  function moveKnob(touch: { x: number; y: number }): void {
    const [x, y] = [(touch.x - RADIUS) / KNOB_TRAVEL, (touch.y - RADIUS) / KNOB_TRAVEL];
    const scale = KNOB_TRAVEL / Math.max(1, Math.hypot(x, y));
    knobOffset.set({ x: x * scale, y: y * scale });
    onChange(getJoystickVelocity(x, y));
  }

  function releaseKnob(): void {
    knobOffset.set(withTiming({ x: 0, y: 0 }, { duration: 140 }));
    onChange({ pan: 0, tilt: 0 });
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!isDisabled)
    .minDistance(0)
    .onBegin((touch) => {
      playSelectionHaptic();
      moveKnob(touch);
    })
    .onUpdate(moveKnob)
    .onFinalize(releaseKnob);

  return (
    <View role="group" aria-label="Pan and tilt joystick" style={[styles.pad, isDisabled && styles.disabled]}>
      {directions.map(({ label, Icon, x, y }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={isDisabled}
          style={[styles.arrow, { left: (1 + x) * ARROW_DISTANCE, top: (1 + y) * ARROW_DISTANCE }]}
          onPress={() => {
            onChange(getJoystickVelocity(x, y));
            releaseKnob();
          }}
        >
          <Icon size={22} color={colors.textMuted} />
        </Touchable>
      ))}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touchArea}>
          <Animated.View style={[styles.knob, knobStyle]} />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  pad: {
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: radii.pill,
    backgroundColor: `${colors.surfaceRaised}E6`,
  },
  disabled: { opacity: 0.45 },
  arrow: {
    position: 'absolute',
    width: heights.touchTarget,
    height: heights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  touchArea: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  knob: {
    width: 2 * KNOB_RADIUS,
    height: 2 * KNOB_RADIUS,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
