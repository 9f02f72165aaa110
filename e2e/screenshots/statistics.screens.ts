import { addLocalDays, DAY_MS } from '@headgate/domain';
import { sendReadings } from '../../apps/server/test/readingFixtures';
import { demoAccounts, expect, newDistrictTest, test } from './fixtures';

test('statistics', async ({ page, phone, captureScreen }) => {
  await phone.signIn(demoAccounts.viewer);
  await phone.openTab('Statistics');
  await phone.pressButton('2 stations');
  for (const name of ['Bench Turnout', 'Cottonwood Weir', 'East Lateral', 'Orchard Turnout'])
    await page.getByRole('checkbox', { name }).click();
  await phone.pressButton('Done');
  await page.getByRole('slider', { name: 'Flow chart' }).click({ position: { x: 210, y: 50 } });
  await captureScreen('statistics');

  await phone.pressButton('2 stations');
  for (const name of ['Main Canal Mile 3', 'Highline Flume'])
    await page.getByRole('checkbox', { name }).click();
  await captureScreen('statistics-stations');
  await phone.pressButton('Done');
  await phone.selectOption('Custom');
  const today = await phone.getInput('End date').inputValue();
  await phone.getInput('Start date').fill(addLocalDays(today, -119));
  await captureScreen('statistics-range');
  await phone.getInput('Start date').fill(addLocalDays(today, -89));
  await phone.pressButton('Done');
  await captureScreen('statistics-season');
  await phone.getText('Daily average').evaluate((element) => element.scrollIntoView());
  await captureScreen('statistics-season-bars');
  await phone.selectOption('Level');
  await phone.selectOption('Day');
  await captureScreen('statistics-day');

  await phone.pressButton('Water use and fees');
  await phone.pressButton('Previous month');
  await captureScreen('water-use');
  await phone.pressButton('Next month');
  await phone.pressButton(/^Orchard Turnout/);
  await captureScreen('water-use-station');
  await phone.pressButton('Close');
  await phone.selectOption('Year');
  await phone.pressButton('Previous year');
  await captureScreen('water-use-year');
  await phone.getText('Total').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('water-use-tables');
});

newDistrictTest(
  'statistics with reverse flow and gaps',
  async ({ server, phone, district, captureScreen }) => {
    await phone.signIn(district.lead.user);
    await phone.openTab('Statistics');
    await phone.pressButton('Water use and fees');

    const slough = await district.addStation({
      name: 'Tidal Slough Siphon below the Old County Road Pumping Station',
    });
    const flume = await district.addStation({ name: 'Hand-read Flume' });
    const [startMs, endMs] = [server.clock.now() - 70 * DAY_MS, server.clock.now()];
    await sendReadings(slough, startMs, endMs, (index) => ({
      flowM3s: 80 * Math.sin(index / 4) + 30 * Math.sin(index / 90),
    }));
    await sendReadings(flume, startMs, endMs, { flowM3s: 12 }, 360);
    await phone.pressButton('Previous month');
    await captureScreen('water-use-reverse');
    await phone.getText('Total').evaluate((element) => element.scrollIntoView());
    await captureScreen('water-use-reverse-table');
    await phone.pressButton('Back');
    await expect(phone.getText('Daily average')).toBeVisible();
    await captureScreen('statistics-reverse');
    await phone.getText('Avg').evaluate((element) => element.scrollIntoView());
    await captureScreen('statistics-reverse-table');
  },
);
