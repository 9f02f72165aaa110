import { palettes, radii } from '@headgate/theme';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { AccentSurface } from '@/components/ui/AccentSurface';
import { GateIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** Frame of the screens that precede the tabs. */
export function WelcomeLayout({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  return (
    <Screen hasGlow>
      <KeyboardAwareScrollView
        bottomOffset={120}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Row gap={10}>
          <AccentSurface style={styles.logo}>
            <GateIcon size={26} color={palettes.light.onPrimary} />
          </AccentSurface>
          <Text variant="title">Headgate</Text>
        </Row>
        <Column gap={6}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </Column>
        <Column gap={16}>{children}</Column>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 30, paddingHorizontal: 32, paddingBottom: 48 },
  logo: { width: 44, height: 44, borderRadius: radii.input, alignItems: 'center', justifyContent: 'center' },
});
