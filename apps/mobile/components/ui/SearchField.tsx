import { radii } from '@headgate/theme';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';
import { useInputStyles } from './Field';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={[inputStyles.box, styles.box]}>
      <Search size={18} color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={inputStyles.text}
      />
      {value !== '' && (
        <Touchable aria-label="Clear search" style={inputStyles.trailingButton} onPress={() => onChange('')}>
          <X size={18} color={colors.textMuted} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: { borderRadius: radii.pill, backgroundColor: colors.surface },
}));
