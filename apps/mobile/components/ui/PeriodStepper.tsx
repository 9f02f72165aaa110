import { heights } from '@headgate/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PeriodStepperProps {
  title: string;
  /** `day`, `week` and so on, for the buttons' labels. */
  unitName: string;
  onStep: (direction: -1 | 1) => void;
  /** Offered under the title while another period than the current one is shown. */
  onReset?: (() => void) | undefined;
}

export function PeriodStepper({ title, unitName, onStep, onReset }: PeriodStepperProps): ReactNode {
  const { colors } = useTheme();
  const titleText = <Text variant="label">{title}</Text>;
  return (
    <Row gap={0} justify="space-between">
      <Touchable aria-label={`Previous ${unitName}`} style={styles.button} onPress={() => onStep(-1)}>
        <ChevronLeft size={20} color={colors.textSecondary} />
      </Touchable>
      {onReset ? (
        <Touchable style={styles.button} onPress={onReset}>
          {titleText}
          <Text variant="captionStrong" tone="primary">
            Back to today
          </Text>
        </Touchable>
      ) : (
        titleText
      )}
      <Touchable aria-label={`Next ${unitName}`} style={styles.button} onPress={() => onStep(1)}>
        <ChevronRight size={20} color={colors.textSecondary} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: heights.touchTarget,
    minHeight: heights.touchTarget,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
