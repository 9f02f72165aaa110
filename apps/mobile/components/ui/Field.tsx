import { heights, radii } from '@headgate/theme';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { textVariants } from '@/constants/typography';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface FieldProps {
  label?: string;
  error?: string | undefined;
  hint?: string | undefined;
  /** Takes an equal share of its row. */
  fill?: boolean | undefined;
  children?: ReactNode;
}

/** A control with its label above it, and its error or hint below. */
export function Field({ label, error, hint, fill, children }: FieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap={6} fill={fill}>
      {label !== undefined && <Text variant="caption">{label}</Text>}
      {children}
      {error ? (
        <Row role="alert" aria-live="polite" gap={6}>
          <View>
            <TriangleAlert size={14} color={colors.danger} />
          </View>
          <Text variant="captionStrong" tone="danger">
            {error}
          </Text>
        </Row>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </Column>
  );
}

/** The box and text of every input-like control. */
export const useInputStyles = createStyleHook((colors) => ({
  box: {
    minHeight: heights.input,
    paddingHorizontal: 13,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  focusedBox: { borderColor: colors.primaryText },
  invalidBox: { borderColor: colors.danger },
  trailingButton: {
    width: heights.touchTarget,
    height: heights.touchTarget,
    marginRight: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A line height misplaces the text of a single-line input on iOS.
  text: {
    ...textVariants.item,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 11,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
