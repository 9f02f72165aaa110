import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_DELAY_MS = 2000;

export type DeviceRequest = <Result = unknown>(
  method: string,
  path: string,
  body?: object,
) => Promise<Result>;

class DeviceRevokedError extends Error {}

export function createDeviceRequest(
  serverUrl: string,
  deviceKey: string,
  signal: AbortSignal,
): DeviceRequest {
  return async <Result>(method: string, path: string, body?: object) => {
    const response = await fetch(`${serverUrl}/device${path}`, {
      method,
      signal,
      headers: { authorization: `Bearer ${deviceKey}`, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    if (response.ok) return (await response.json()) as Result;
    const ErrorClass = [401, 404].includes(response.status) ? DeviceRevokedError : Error;
    throw new ErrorClass(`${method} /device${path} returned ${response.status}: ${await response.text()}`);
  };
}

/** Repeats `runIteration` until `signal` aborts, the device key is replaced or the device is deleted. */
export async function runDeviceLoop(
  signal: AbortSignal,
  intervalMs: number,
  runIteration: () => Promise<unknown>,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await runIteration();
      await sleep(intervalMs, undefined, { signal });
    } catch (error) {
      if (signal.aborted || error instanceof DeviceRevokedError) return;
      console.warn(`Simulated device retries after: ${String(error)}`);
      await sleep(RETRY_DELAY_MS);
    }
  }
}
