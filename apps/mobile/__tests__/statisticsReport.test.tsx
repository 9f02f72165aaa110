import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { StatisticsReport } from '@/components/statistics/StatisticsReport';
import { ThemeProvider } from '@/contexts/ThemeContext';

jest.mock('@/contexts/SessionContext', () => ({ useDistrict: () => ({ timeZone: 'UTC' }) }));
jest.useFakeTimers({ now: Date.parse('2027-07-13T23:00Z') });

test('the charts draw with native components, and a screen reader can step through the readings', async () => {
  const series = {
    stationId: 'weir',
    resolution: 'raw',
    timestamps: ['08:00', '08:30', '09:00'].map((time) => Date.parse(`2027-07-13T${time}Z`) / 1000),
    values: [1, 2, 3],
    dailyAverages: [{ date: '2027-07-13', value: 2 }],
    min: 1,
    max: 3,
    avg: 2,
  };
  await renderAsync(
    <StatisticsReport
      seriesList={[series]}
      stationNames={['Weir']}
      metric="flow"
      from="2027-07-13"
      to="2027-07-13"
    />,
    { wrapper: ThemeProvider },
  );
  const [lineChart, barChart] = screen.getAllByRole('slider');
  for (const chart of [lineChart, barChart])
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(screen.UNSAFE_getAllByType(Path).filter(({ props }) => props.stroke !== 'transparent')).toHaveLength(
    1,
  );
  expect(barChart).toHaveAccessibilityValue({ text: 'Today: Weir 2.00' });

  expect(lineChart).toHaveAccessibilityValue({ text: 'Today 09:00: Weir 3.00' });
  fireEvent(lineChart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(lineChart).toHaveAccessibilityValue({ text: 'Today 08:30: Weir 2.00' });
});
