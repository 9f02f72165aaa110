import { palettes, radii } from '@headgate/theme';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** A snapshot's time, in the bottom left corner of its thumbnail. */
export function PictureLabel({ text, hasIcon }: { text: string; hasIcon?: boolean }): ReactNode {
  return (
    <Row gap={4} style={styles.label}>
      {hasIcon && <Camera size={12} color={palettes.dark.text} />}
      <Text variant="badge" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: 7,
    bottom: 7,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radii.pill,
    backgroundColor: `${palettes.dark.background}C7`,
  },
  text: { color: palettes.dark.text },
});
