import { holdRequests } from '../support/apiFaults';
import { expect, test } from './fixtures';
import { openScreen } from './navigation';

/** `requests` matches what the screen loads. */
const screens = {
  home: { path: [], requests: /\/stations$/ },
  map: { path: ['Map'], requests: /\/stations$/ },
  'map-gates': { path: ['Map'], requests: /\/gates$/ },
  station: { path: [/^Mill Check/], requests: /\/(sparkline|gate-commands|events\?)/ },
  gate: { path: [/^Mill Check/, /^Mill Check Gate/], requests: /\/gate-commands/ },
  dispatch: { path: ['Dispatch'], requests: /\/dispatch-plans\?/ },
  plan: { path: ['Dispatch', /^East Lateral Gate to 25%/], requests: /\/dispatch-plans\// },
  statistics: { path: ['Statistics'], requests: /\/statistics\?/ },
  'water-use': { path: ['Statistics', 'Water use and fees'], requests: /\/usage\?/ },
  events: { path: ['Events'], requests: /\/events\?/ },
  event: { path: ['Events', /^Threshold exceeded.*Mill Check/], requests: /\/sparkline/ },
  orders: { path: ['Inspection'], requests: /\/work-order/ },
  'my-orders': { role: 'secondInspector', path: ['Inspection'], requests: /work-order/ },
  order: { path: ['Inspection', /^Main canal bank patrol/], requests: /\/work-orders\// },
  'order-map': { path: ['Inspection', /^Main canal bank patrol/, 'Open large map'], requests: /\/track$/ },
  cameras: { path: ['Video'], requests: /\/cameras$/ },
  camera: { path: ['Video', /^Mill Check upstream/], requests: /\/snapshots/ },
  me: { path: ['Me'], requests: /\/notification-settings/ },
};

for (const [name, screen] of Object.entries(screens)) {
  test(`${name}: loading, error and offline`, async ({ page, phone, captureScreen }) => {
    const requests = await holdRequests(page, screen.requests);
    await openScreen(phone, screen);
    await captureScreen(`${name}-loading`);

    await requests.fail();
    const errorText = phone.getText(/The server had a problem/);
    await expect(errorText.first()).toBeVisible();
    await captureScreen(`${name}-error`);

    await requests.release();
    // A live update may refetch, and remove a button, before it is pressed.
    await phone.getButton(/Retry$/).evaluateAll((buttons) => buttons.forEach((button) => button.click()));
    await expect(errorText).toHaveCount(0);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    // Lets tiles and thumbnails load.
    await page.waitForTimeout(1500);
    phone.setConnected(false);
    await expect(phone.getButton(/^Offline, data from/)).toBeVisible();
    await captureScreen(`${name}-offline`);
  });
}
