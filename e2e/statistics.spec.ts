import { sendReadings } from '../apps/server/test/readingFixtures';
import { expect, test } from './support/fixtures';

const getChart = (phone, name) => phone.page.getByRole('slider', { name, exact: true }).last();
const getGroup = (phone, name) => phone.page.getByRole('group', { name, exact: true });

async function tapChart(chart, fraction) {
  const { width } = await chart.boundingBox();
  await chart.click({ position: { x: width * fraction, y: 40 } });
}

/** Returns the vertical position of the grid line labelled `tickLabel` in the chart whose plot is `plot`. */
async function getGridY(plot, tickLabel) {
  const { y, height } = await plot
    .locator('..')
    .getByText(tickLabel, { exact: true })
    .first()
    .locator('..')
    .locator('line')
    .boundingBox();
  return y + height / 2;
}

test('acceptance 6, fees: 12,000 m³ at 0.10 cost 1,200.00 in the Month view', async ({ phone, district }) => {
  const [station, otherStation] = [
    await district.addStation(),
    await district.addStation({ name: 'Orchard' }),
  ];
  await sendReadings(station, '2027-07-13T07:00Z', '2027-07-13T09:00Z', { flowM3s: 1.25 });
  await sendReadings(otherStation, '2027-07-12T23:30Z', '2027-07-13T00:20Z', { flowM3s: 1 }, 10);
  await phone.signIn((await district.addUser('viewer')).user);
  await phone.openTab('Statistics');
  await phone.pressButton('Water use and fees');

  await expect(getGroup(phone, 'Total fee 1,200.00 USD')).toContainText('1,200.00');
  await expect(getGroup(phone, 'Volume 12,000 m³')).toBeVisible();
  await expect(phone.getText('12,000 m³ × 0.10 USD = 1,200.00 USD.')).toBeVisible();
  await expect(phone.getButton('East Lateral, 9,000 m³, 900.00 USD')).toBeVisible();
  await expect(phone.getText('13 July is incomplete: readings are missing.')).toBeVisible();
  await phone.pressButton('Orchard, Incomplete, 3,000 m³, 300.00 USD');
  await expect(phone.getText('3,000 m³ × 0.10 USD = 300.00 USD.')).toBeVisible();
  await tapChart(getChart(phone, 'Volume per day'), 11.5 / 31);
  await expect(getChart(phone, 'Volume per day')).toHaveAttribute('aria-valuetext', 'Mon 12 Jul: 1,800 m³');
});

test('acceptance 7, statistics range: 120 days are refused with a note that the maximum is 90', async ({
  phone,
  district,
}) => {
  await sendReadings(await district.addStation(), '2027-04-15T00:00Z', '2027-06-30T00:00Z', { flowM3s: 2 });
  await phone.signIn(district.lead.user);
  await phone.openTab('Statistics');
  await expect(phone.getText('No data for this range')).toBeVisible();
  await phone.selectOption('Custom');
  await phone.getInput('Start date').fill('2027-03-16');
  await expect(phone.getText('This range has 120 days. The maximum is 90 days.')).toBeVisible();
  await expect(phone.getButton('Done')).toBeDisabled();

  await phone.getInput('Start date').fill('2027-04-15');
  await phone.pressButton('Done');
  await expect(phone.getText('Hourly averages · m³/s')).toBeVisible();
  await expect(getGroup(phone, 'East Lateral, 2.00 Min, 2.00 Max, 2.00 Avg')).toBeVisible();
  await phone.pressButton('Previous period');
  await expect(phone.getButton('15 Jan – 14 Apr')).toBeVisible();
  await expect(phone.getText('No data for this range')).toBeVisible();
});

test('a station opens in Statistics, where its line breaks at gaps and follows new readings', async ({
  page,
  phone,
  district,
}) => {
  const [station, otherStation] = [await district.addStation(), await district.addStation({ name: 'Bench' })];
  await sendReadings(station, '2027-07-12T00:00Z', '2027-07-12T06:00Z', { flowM3s: 2, levelM: 1.5 });
  await station.sendReading({ at: '2027-07-12T09:00:00Z', flowM3s: 4 });
  await sendReadings(station, '2027-07-12T12:00Z', '2027-07-12T18:00Z', { flowM3s: -1 });
  await sendReadings(otherStation, '2027-07-12T00:00Z', '2027-07-13T00:00Z', { flowM3s: 3 });
  await phone.signIn(district.lead.user);
  await phone.pressButton(/^East Lateral/);
  await phone.pressButton(/^Open in Statistics/);
  await phone.selectOption('Day');
  await phone.pressButton('Previous day');
  await expect(getGroup(phone, 'East Lateral, -1.00 Min, 4.00 Max, 0.63 Avg')).toBeVisible();

  const plot = page.getByTestId('Flow chart plot');
  const lines = plot.locator('path[stroke^="#"]');
  await expect(lines).toHaveCount(2);
  await expect(plot.locator('circle')).toHaveCount(1);
  const [plotBox, lineBox] = [await plot.boundingBox(), await lines.last().boundingBox()];
  expect(Math.abs(lineBox.y + lineBox.height / 2 - (await getGridY(plot, '-1')))).toBeLessThan(1);
  expect((lineBox.x + lineBox.width / 2 - plotBox.x) / plotBox.width).toBeCloseTo(15 / 24);

  await phone.openTab('Me');
  await sendReadings(station, '2027-07-12T06:00Z', '2027-07-12T12:00Z', { flowM3s: 2 });
  await phone.openTab('Statistics');
  await expect(lines).toHaveCount(1);

  await phone.pressButton('1 station');
  await page.getByRole('checkbox', { name: 'Bench' }).click();
  await phone.pressButton('Done');
  await tapChart(getChart(phone, 'Flow chart'), 21 / 24);
  await expect(getChart(phone, 'Flow chart')).toHaveAttribute(
    'aria-valuetext',
    'Yesterday 21:00: East Lateral –, Bench 3.00',
  );
  await phone.selectOption('Level');
  await expect(getGroup(phone, 'East Lateral, 1.50 Min, 1.50 Max, 1.50 Avg')).toBeVisible();
  await expect(getGroup(phone, 'Bench, No readings, – Min, – Max, – Avg')).toBeVisible();

  phone.setConnected(false);
  await phone.pressButton('Previous day');
  await expect(phone.getText('Needs connection')).toBeVisible();
  await phone.pressButton('Next day');
  await expect(phone.getButton(/^Offline, data from 09:0\d/)).toBeVisible();
  await expect(getChart(phone, 'Level chart')).toBeVisible();
});

test("a year sums its months, and a month's bar opens that month with its rounding and reverse flow", async ({
  page,
  phone,
  district,
}) => {
  await phone.signIn(district.lead.user);
  await phone.openTab('Statistics');
  await expect(phone.getText('No data for this range')).toBeVisible();
  await phone.pressButton('Water use and fees');
  await expect(phone.getText('No water use in July 2027')).toBeVisible();

  for (const name of ['Bench', 'Orchard']) {
    const station = await district.addStation({ name });
    await sendReadings(station, '2027-05-01T08:00Z', '2027-05-01T08:25Z', { flowM3s: 1.023 }, 25);
    await sendReadings(station, '2027-05-02T08:00Z', '2027-05-02T08:05Z', { flowM3s: -1 }, 5);
    await sendReadings(station, '2027-04-01T08:00Z', '2027-04-01T08:30Z', { flowM3s: 1 });
  }
  await district.admin.patch(district.path, { feeRatePerM3: '0.03', feeRateEffectiveMonth: '2027-05' });
  await phone.selectOption('Year');
  await expect(getGroup(phone, 'Total fee 434.07 USD')).toBeVisible();
  await expect(phone.getText(/^At 0.10 USD per m³, 0.03 from May/)).toBeVisible();
  await tapChart(getChart(phone, 'Volume per month'), 4.5 / 12);

  await expect(getGroup(phone, 'Total fee 74.07 USD')).toBeVisible();
  await expect(getGroup(phone, 'Rounding, -0.01 USD')).toBeVisible();
  await expect(phone.getText('Reverse flow of 600 m³ is subtracted.')).toBeVisible();
  await expect(phone.getButton('Bench, Incomplete · Reverse flow, 1,235 m³, 37.04 USD')).toBeVisible();
  const plot = page.getByTestId('Volume per day plot');
  const [zeroY, tickY] = [await getGridY(plot, '0'), await getGridY(plot, '-1')];
  const bars = plot.locator('[style*="translateY"][style*="rotateZ"]');
  const [forwardBar, reverseBar] = [await bars.nth(0).boundingBox(), await bars.nth(1).boundingBox()];
  expect((zeroY - forwardBar.y) / (tickY - zeroY)).toBeCloseTo(3.069, 1);
  expect((zeroY - reverseBar.y - reverseBar.height) / (tickY - zeroY)).toBeCloseTo(-0.6, 1);

  await phone.pressButton('May 2027');
  await phone.selectOption('April 2027');
  await expect(getGroup(phone, 'Total fee 360.00 USD')).toBeVisible();
});

test('a long station table is paged and searchable', async ({ phone, district }) => {
  const stations = await Promise.all(
    Array.from({ length: 42 }, (_, index) => district.addStation({ name: `Turnout ${index + 1}` })),
  );
  await sendReadings(stations[0], '2027-07-13T08:30Z', '2027-07-13T09:00Z', { flowM3s: 1 });
  await phone.signIn(district.lead.user);
  await phone.openTab('Statistics');
  await phone.pressButton('Water use and fees');
  await expect(getGroup(phone, 'Total, 1,800 m³, 180.00 USD')).toBeVisible();
  await phone.getInput('Search stations').fill('turnout 42');
  await expect(phone.getButton(/^Turnout/)).toHaveText([/^Turnout 42/]);
  await expect(phone.getText('Total')).toBeHidden();
  await phone.pressButton('Clear search');
  await phone.pressButton('2 other stations, Show more');
  await expect(phone.getButton(/^Turnout/)).toHaveCount(42);
});
