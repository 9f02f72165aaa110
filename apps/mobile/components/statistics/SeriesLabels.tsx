import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SeriesDot } from './SeriesDot';

interface SeriesLabelsProps {
  /** One per series: the stations' names as a legend, or their values as a readout. */
  labels: readonly string[];
  variant: 'caption' | 'label';
}

export function SeriesLabels({ labels, variant }: SeriesLabelsProps): ReactNode {
  return (
    <Row wrap gap={2} style={styles.labels}>
      {labels.map((label, index) => (
        <Row key={index} gap={5} style={styles.label}>
          <SeriesDot seriesIndex={index} />
          <Text variant={variant}>{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ labels: { columnGap: 11, flexShrink: 1 }, label: { maxWidth: '100%' } });
