import { getToneColor, heights, type Tone } from '@headgate/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ActivityItem {
  key: string;
  title: string;
  caption: string;
  tone: Tone;
  /** Draws a hollow dot, for something that has not happened yet. */
  isUpcoming?: boolean;
  onPress?: () => void;
}

/** Entries joined by a vertical line, newest first. */
export function ActivityList({ items }: { items: readonly ActivityItem[] }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View>
      {items.map(({ key, title, caption, tone, isUpcoming, onPress }, index) => {
        const color = getToneColor(colors, tone);
        const isLast = index === items.length - 1;
        const Container = onPress ? Touchable : View;
        return (
          <Container key={key} {...(onPress && { onPress })} style={styles.item}>
            <View style={styles.rail}>
              <View
                style={[
                  styles.dot,
                  { borderColor: color, backgroundColor: isUpcoming ? 'transparent' : color },
                ]}
              />
              {!isLast && <View style={styles.line} />}
            </View>
            <Column fill gap={2} style={!isLast && styles.spaced}>
              <Text variant="item">{title}</Text>
              <Text variant="caption">{caption}</Text>
            </Column>
          </Container>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  item: { flexDirection: 'row', gap: 12, minHeight: heights.touchTarget },
  rail: { alignItems: 'center', paddingTop: 5, gap: 5 },
  dot: { width: 10, height: 10, borderRadius: 5, borderWidth: 1.5 },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.progressBackground },
  spaced: { paddingBottom: 13 },
}));
