import { chartSeriesColors } from '@headgate/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

export function useSeriesColors(): readonly string[] {
  return chartSeriesColors[useTheme().scheme];
}

export function SeriesDot({ seriesIndex }: { seriesIndex: number }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: useSeriesColors()[seriesIndex] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
