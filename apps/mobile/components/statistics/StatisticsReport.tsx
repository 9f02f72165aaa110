import type { ReactNode } from 'react';
import { DailyAverageCard } from './DailyAverageCard';
import { FigureTable } from './FigureTable';
import { SeriesCard } from './SeriesCard';
import { SeriesDot } from './SeriesDot';
import { formatSeriesValues, type SeriesCardProps } from './seriesText';

export function StatisticsReport(props: SeriesCardProps): ReactNode {
  const { seriesList, stationNames } = props;
  return (
    <>
      <SeriesCard {...props} />
      <DailyAverageCard {...props} />
      <FigureTable
        headings={['Station', 'Min', 'Max', 'Avg']}
        rows={seriesList.map(({ stationId, min, max, avg }, index) => ({
          key: stationId,
          label: stationNames[index] ?? '',
          leading: <SeriesDot seriesIndex={index} />,
          note: { text: avg === null ? 'No readings' : '' },
          figures: formatSeriesValues(seriesList, [min, max, avg]),
        }))}
      />
    </>
  );
}
