import type { Tone } from '@headgate/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconDisc } from './IconDisc';
import type { IconComponent } from './icons';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  /** The action, usually a `Button`. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'primary', title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" gap={14} style={styles.container}>
      <IconDisc icon={icon} tone={tone} size={60} />
      <Column gap={6} style={styles.text}>
        <Text variant="heading" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 32, paddingHorizontal: 12 },
  text: { maxWidth: 270 },
});
