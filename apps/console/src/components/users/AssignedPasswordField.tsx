import { MIN_PASSWORD_LENGTH } from '@headgate/domain';
import { Box, Button, Group } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { PasswordField } from '@/components/form/PasswordField';
import type { FieldProps } from '@/components/form/useFieldProps';
import { CopyButton } from '@/components/ui/CopyButton';

/** Omits look-alike characters. Its length, 32, divides 256, so every character is equally likely. */
const PASSWORD_ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';

/** Returns 80 random bits as four groups that are easy to read out and to type on a phone. */
function generatePassword(): string {
  const characters = Array.from(
    crypto.getRandomValues(new Uint8Array(16)),
    (byte) => PASSWORD_ALPHABET[byte % PASSWORD_ALPHABET.length],
  );
  return characters.join('').replace(/.{4}(?!$)/g, '$&-');
}

/** A password that the administrator sets for another person. */
export function AssignedPasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { value, onChange } = useController(props).field;
  const [isVisible, setIsVisible] = useState(false);

  function fillGeneratedPassword(): void {
    onChange(generatePassword());
    setIsVisible(true);
  }

  return (
    <PasswordField
      {...props}
      placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
      description="No e-mail is sent, so pass it on yourself. They can change it in the app."
      visible={isVisible}
      onVisibilityChange={setIsVisible}
      inputContainer={(input) => (
        <Group gap="xs">
          <Box flex="1 1 14rem">{input}</Box>
          <Button variant="secondary" onClick={fillGeneratedPassword}>
            Generate
          </Button>
          {value !== '' && <CopyButton label="Password" text={value} />}
        </Group>
      )}
    />
  );
}
