const STATE_KEY = 'preview.push';
/** The preview's stand-in for the system's banner. */
export const BANNER_SELECTOR = 'iframe[title=Notification]';

/** The notification system of the preview's phone. */
export function getPushSystem(page) {
  const readState = async () =>
    JSON.parse(await page.evaluate((key) => localStorage.getItem(key), STATE_KEY));
  return {
    banner: page.locator(BANNER_SELECTOR).contentFrame().getByRole('button'),
    /** Newest first, duplicates included. */
    listTitles: async () => (await readState()).tray.map(({ title }) => title),
    /** Changes the permission or leaves a tap without the running app noticing, then restarts the app. */
    async restartWith(changes) {
      const json = JSON.stringify({ ...(await readState()), ...changes });
      await page.evaluate(([key, value]) => localStorage.setItem(key, value), [STATE_KEY, json]);
      await page.reload();
    },
  };
}
