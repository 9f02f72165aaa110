import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { BarPlot } from '@/components/statistics/BarPlot';
import { PLOT_TOP } from '@/components/ui/ChartAxes';
import { createChartAxis } from '@/utils/chartAxis';

test('narrow bars start at the zero line, keep zero visible and leave a missing day empty', () => {
  const values = [2, -1, null, 0, ...Array(86).fill(null)];
  const groups = values.map((value) => [{ value, color: 'blue' }]);
  render(<BarPlot groups={groups} axis={createChartAxis(-1, 2)} width={270} height={60} />);
  const bars = [...screen.UNSAFE_getByType(Path).props.d.matchAll(/M(\S+) (\S+?)h(\S+?)v(\S+?)h/g)].map(
    ([, x, y, width, height]) => [Math.floor((Number(x) + width / 2) / 3), y - PLOT_TOP, -height],
  );
  expect(bars).toEqual([
    [0, 40, 40],
    [1, 40, -20],
    [3, 40, 2],
  ]);
});
