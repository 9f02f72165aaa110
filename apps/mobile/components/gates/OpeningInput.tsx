import { decimalTextSchema, targetPctSchema } from '@headgate/domain';
import { heights } from '@headgate/theme';
import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { textVariants } from '@/constants/typography';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';

const DIGIT_WIDTH = 30;

const openingTextSchema = decimalTextSchema.pipe(targetPctSchema);

/** Returns undefined for text that is not a whole number from 0 to 100; it is never rounded or clamped. */
export function parseOpening(text: string): number | undefined {
  return openingTextSchema.safeParse(text).data;
}

interface OpeningInputProps {
  label: string;
  text: string;
  onChange: (text: string) => void;
}

export function OpeningInput({ label, text, onChange }: OpeningInputProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { data: openingPct = 0, error } = openingTextSchema.safeParse(text);
  const setOpening = (value: number): void => onChange(String(Math.round(value)));
  return (
    <Field error={error?.issues[0]?.message}>
      <Row justify="center" gap={10}>
        <IconButton
          icon={Minus}
          label="1% less"
          disabled={openingPct <= 0}
          onPress={() => setOpening(openingPct - 1)}
        />
        <Row gap={2} align="baseline" justify="center" style={styles.value}>
          <TextInput
            aria-label={label}
            inputMode="numeric"
            keyboardAppearance={scheme}
            selectTextOnFocus
            maxFontSizeMultiplier={1}
            value={text}
            onChangeText={onChange}
            style={styles.input}
          />
          <Text color="textMuted">%</Text>
        </Row>
        <IconButton
          icon={Plus}
          label="1% more"
          disabled={openingPct >= 100}
          onPress={() => setOpening(openingPct + 1)}
        />
      </Row>
      <Column gap={0}>
        <Slider
          accessibilityLabel={`${label} slider`}
          aria-valuenow={openingPct}
          minimumValue={0}
          maximumValue={100}
          step={1}
          tapToSeek
          value={openingPct}
          onValueChange={(value) => Math.round(value) !== openingPct && setOpening(value)}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.progressBackground}
          thumbTintColor={colors.primaryText}
          style={styles.slider}
        />
        <Row justify="space-between">
          <Text variant="caption">Closed</Text>
          <Text variant="caption">Fully open</Text>
        </Row>
      </Column>
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    ...textVariants.hero,
    lineHeight: undefined,
    // Constant: on Android, a layout change of the focused input selects its text, so 40 would become 0.
    width: 3 * DIGIT_WIDTH,
    padding: 0,
    textAlign: 'right',
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Centres a value of two digits.
  value: { paddingRight: DIGIT_WIDTH - 6 },
  slider: { height: heights.touchTarget, marginVertical: -6 },
}));
