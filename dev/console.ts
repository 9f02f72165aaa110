import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';

/** Serves the console's source from this process on the first free port, and returns its URL. */
export async function startConsole(apiUrl: string): Promise<string> {
  const server = await createServer({
    root: fileURLToPath(new URL('../apps/console', import.meta.url)),
    logLevel: 'warn',
    clearScreen: false,
    // As in production, the API shares the console's origin.
    server: { host: '127.0.0.1', proxy: { '^(?!/admin/)': apiUrl } },
  });
  await server.listen();
  return `http://127.0.0.1:${(server.httpServer?.address() as AddressInfo).port}${server.config.base}`;
}
