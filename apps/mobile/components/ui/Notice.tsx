import { getToneColor, getToneTint, heights, radii, type Tone } from '@headgate/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { IconComponent } from './icons';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconComponent;
  isLoading?: boolean;
  /** Makes the whole notice a button, marked with `actionLabel` or a chevron. */
  onPress?: (() => void) | undefined;
  actionLabel?: string;
  children?: ReactNode;
}

export function Notice({
  tone,
  message,
  icon: Icon = TriangleAlert,
  isLoading,
  onPress,
  actionLabel,
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const color = getToneColor(colors, tone);
  const style = [styles.notice, { backgroundColor: getToneTint(colors, tone) }];
  const content = (
    <Row>
      <View>
        {isLoading ? <ActivityIndicator aria-hidden color={color} /> : <Icon size={17} color={color} />}
      </View>
      <Text variant="notice" tone={tone} style={styles.message}>
        {message}
      </Text>
      {onPress && (
        <View>
          {actionLabel ? (
            <Text variant="control" tone={tone}>
              {actionLabel}
            </Text>
          ) : (
            <ChevronRight size={16} color={color} />
          )}
        </View>
      )}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={style}>
      {content}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: heights.touchTarget,
    borderRadius: radii.notice,
    paddingHorizontal: 13,
    paddingVertical: 10,
    justifyContent: 'center',
    gap: 8,
  },
  message: { flex: 1 },
});
