import { getToneColor, type Palette, type Tone } from '@headgate/theme';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, type TextVariant, textVariants } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Captions and overlines default to `textMuted`, other variants to `text`. */
  color?: keyof Palette | undefined;
  /** Takes precedence over `color`. */
  tone?: Tone | undefined;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color, tone, isCentered, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor = variant === 'caption' || variant === 'overline' ? 'textMuted' : 'text';
  const colorStyle = {
    color: tone ? getToneColor(colors, tone) : colors[color ?? defaultColor],
    flexShrink: 1,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[textVariants[variant], colorStyle, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
