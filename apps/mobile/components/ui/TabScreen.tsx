import { spacing } from '@headgate/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDistrict } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomInset } from '@/hooks/useScreenMargins';
import { EdgeFade } from './EdgeFade';
import { Screen } from './Screen';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabScreenProps {
  title: string;
  /** Line above the title; defaults to the district's name. */
  caption?: string;
  onTitlePress?: (() => void) | undefined;
  actions?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, caption, onTitlePress, actions, children }: TabScreenProps): ReactNode {
  const district = useDistrict();
  const { colors } = useTheme();
  const TitleContainer = onTitlePress ? Touchable : View;
  return (
    <Screen hasGlow>
      <Row style={styles.header}>
        <TitleContainer {...(onTitlePress && { onPress: onTitlePress })} style={styles.title}>
          <Text color="textMuted" numberOfLines={1}>
            {caption ?? district.name}
          </Text>
          <Row gap={5}>
            <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
            {onTitlePress && <ChevronDown size={18} color={colors.textMuted} />}
          </Row>
        </TitleContainer>
        {actions}
      </Row>
      {children}
      <EdgeFade edge="bottom" height={useBottomInset() + 12} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: 12 },
  title: { flex: 1, minWidth: 138, paddingLeft: 4 },
});
