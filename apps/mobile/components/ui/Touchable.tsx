import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Base of every tappable element: a role and press feedback. */
export function Touchable({ role = 'button', style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.85 }, disabled && { opacity: 0.45 }]}
    />
  );
}
