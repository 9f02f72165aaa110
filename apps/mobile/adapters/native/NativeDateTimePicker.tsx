import { formatLocalDate } from '@headgate/domain';
import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '@/adapters';
import { PickerButton } from '@/components/ui/PickerButton';
import { useTheme } from '@/contexts/ThemeContext';

export function NativeDateTimePicker({ mode, value, label, onChange }: DateTimePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  // The picker runs in UTC, which has every wall-clock time, whatever the phone's daylight saving rules.
  const pickerProps = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date): void =>
      onChange(mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16)),
  };

  return Platform.OS === 'android' ? (
    <PickerButton
      label={label}
      value={mode === 'date' ? formatLocalDate(value, 'd MMM yyyy') : value}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
    />
  ) : (
    <SystemPicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      locale="en-GB"
      themeVariant={scheme}
      accentColor={colors.primaryText}
    />
  );
}
