import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { Field, useInputStyles } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  error?: string | undefined;
  hint?: string;
  unit?: string;
  isPassword?: boolean;
  fill?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  unit,
  isPassword,
  fill,
  ...props
}: TextFieldProps): ReactNode {
  const inputStyles = useInputStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const RevealIcon = isRevealed ? EyeOff : Eye;
  return (
    <Field label={label} error={error} hint={hint} fill={fill}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focusedBox,
          Boolean(error) && inputStyles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...(isPassword && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[inputStyles.text, props.multiline && styles.multiline]}
        />
        {unit !== undefined && <Text variant="caption">{unit}</Text>}
        {isPassword && (
          <Touchable
            aria-label={isRevealed ? 'Hide characters' : 'Show characters'}
            style={inputStyles.trailingButton}
            onPress={() => setIsRevealed(!isRevealed)}
          >
            <RevealIcon size={18} color={colors.textMuted} />
          </Touchable>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 76, textAlignVertical: 'top' },
});
