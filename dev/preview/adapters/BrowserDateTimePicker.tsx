import { heights, radii } from '@headgate/theme';
import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '@/adapters';
import { textVariants } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

export function BrowserDateTimePicker({ mode, value, label, onChange }: DateTimePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  const { fontFamily, fontSize } = textVariants.item;
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={mode === 'date' ? '2199-12-31' : undefined}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: heights.input,
        padding: '0 12px',
        border: `1px solid ${colors.border}`,
        borderRadius: radii.input,
        background: colors.surfaceRaised,
        color: colors.text,
        colorScheme: scheme,
        fontFamily,
        fontSize,
      }}
    />
  );
}
