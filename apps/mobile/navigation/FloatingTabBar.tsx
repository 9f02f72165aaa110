import { heights, radii } from '@headgate/theme';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AccentSurface } from '@/components/ui/AccentSurface';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';
import { useBottomMargin } from '@/hooks/useScreenMargins';
import { playSelectionHaptic } from '@/utils/haptics';

/** A tab with a longer name is wider, so that the name stays inside the highlight. */
const MIN_TAB_CHARACTER_COUNT = 8;

/** A tab's `tabBarBadge` is drawn as a dot and read out after its name. */
export function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.bar, { bottom: useBottomMargin() }]}>
      {state.routes.map(({ key, name }, index) => {
        const { tabBarIcon, tabBarBadge } = descriptors[key]?.options ?? {};
        const focused = index === state.index;
        const color = focused ? 'onPrimary' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={focused}
            aria-label={tabBarBadge ? `${name}, ${tabBarBadge}` : name}
            style={[styles.tab, { flex: Math.max(name.length, MIN_TAB_CHARACTER_COUNT) }]}
            onPress={() => {
              playSelectionHaptic();
              navigation.navigate(name);
            }}
          >
            {focused && <AccentSurface style={styles.highlight} />}
            <View>
              {tabBarIcon?.({ focused, color: colors[color], size: 20 })}
              {Boolean(tabBarBadge) && <View style={styles.badge} />}
            </View>
            <Text
              variant={focused ? 'badge' : 'captionStrong'}
              color={color}
              maxFontSizeMultiplier={1}
              numberOfLines={1}
              style={styles.label}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    position: 'absolute',
    left: 10,
    right: 10,
    height: heights.tabBar,
    padding: 6,
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 12px 30px rgba(0,0,0,0.22)',
  },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 3 },
  highlight: { position: 'absolute', inset: 0, borderRadius: radii.panel },
  label: { fontSize: 10, lineHeight: 13, letterSpacing: -0.1 },
  badge: {
    position: 'absolute',
    top: -3,
    right: -4,
    width: 11,
    height: 11,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
}));
