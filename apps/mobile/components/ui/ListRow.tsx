import type { Tone } from '@headgate/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';
import { IconDisc } from './IconDisc';
import type { IconComponent } from './icons';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends TouchableProps {
  title: string;
  subtitle?: string | undefined;
  value?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** `children` appear below the subtitle. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  trailing,
  children,
  style,
  ...props
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <Column fill gap={2}>
        <Text variant="item">{title}</Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
        {children}
      </Column>
      {value !== undefined && (
        <Text variant="caption" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (props.onPress && <ChevronRight size={18} color={colors.textMuted} />)}
    </>
  );
  return props.onPress ? (
    <Touchable {...props} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: 52,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  value: { maxWidth: '45%' },
}));
