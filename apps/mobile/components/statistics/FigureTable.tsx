import { heights } from '@headgate/theme';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ListCard } from '@/components/ui/ListCard';
import { Column, Row } from '@/components/ui/Stack';
import { Text, type TextProps } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { createStyleHook } from '@/contexts/ThemeContext';

const DIGIT_WIDTH = 8.2;
const SEPARATOR_WIDTH = 3.2;
const COLUMN_PADDING = 8;

export type RowNote = Pick<TextProps, 'tone'> & { text: string };

export interface FigureRow {
  key: string;
  label: string;
  /** One per column after the first. */
  figures: readonly string[];
  leading?: ReactNode;
  /** Shown under the label. */
  note?: RowNote;
  isTotal?: boolean;
  onPress?: (() => void) | undefined;
}

interface FigureTableProps {
  headings: readonly [string, ...string[]];
  rows: readonly FigureRow[];
}

function estimateWidth(figure: string): number {
  const digitCount = figure.replace(/[.,]/g, '').length;
  return digitCount * DIGIT_WIDTH + (figure.length - digitCount) * SEPARATOR_WIDTH + COLUMN_PADDING;
}

/** A card with a label column and right-aligned columns that are as wide as their longest figure. */
export function FigureTable({ headings: [labelHeading, ...headings], rows }: FigureTableProps): ReactNode {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const columnWidths = headings.map(
    (heading, index) =>
      fontScale *
      Math.max(...[heading, ...rows.map(({ figures }) => figures[index] ?? '')].map(estimateWidth)),
  );
  const renderFigures = (figures: readonly string[], variant: TextProps['variant']): ReactNode => (
    <Row gap={7} style={styles.figures}>
      {figures.map((figure, index) => (
        <Text key={index} variant={variant} style={[styles.figure, { minWidth: columnWidths[index] }]}>
          {figure}
        </Text>
      ))}
    </Row>
  );

  return (
    <ListCard>
      <View aria-hidden style={[styles.row, styles.headingRow]}>
        <View style={styles.label}>
          <Text variant="caption">{labelHeading}</Text>
        </View>
        {renderFigures(headings, 'caption')}
      </View>
      {rows.map(({ key, label, figures, leading, note, isTotal, onPress }) => {
        const variant = isTotal ? 'control' : 'body';
        const description = [
          label,
          note?.text,
          ...figures.map((figure, index) => figure && `${figure} ${headings[index]}`),
        ];
        const Container = onPress ? Touchable : View;
        return (
          <Container
            key={key}
            accessible
            aria-label={description.filter(Boolean).join(', ')}
            style={styles.row}
            {...(onPress ? { onPress } : { role: 'group' })}
          >
            <Row gap={7} style={styles.label}>
              {leading}
              <Column fill gap={0}>
                <Text variant={variant}>{label}</Text>
                {note?.text ? (
                  <Text variant="caption" tone={note.tone}>
                    {note.text}
                  </Text>
                ) : null}
              </Column>
            </Row>
            {renderFigures(figures, variant)}
          </Container>
        );
      })}
    </ListCard>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: heights.touchTarget,
    paddingVertical: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 7,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  headingRow: { minHeight: 0, paddingTop: 14, paddingBottom: 8 },
  // Figures that leave the label less than this move to their own line.
  label: { flex: 1, minWidth: 96 },
  figures: { marginLeft: 'auto' },
  figure: { flexShrink: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
