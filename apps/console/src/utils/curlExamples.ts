import { getStationMetrics, metricDefinitions, type StationKind } from '@headgate/domain';

/** Leaves the single quotes around the body, so that a POSIX shell inserts the current time. */
const SHELL_TIMESTAMP = `'$(date -u +%FT%TZ)'`;

/** `body` must not contain text that a user typed: it is not escaped for the shell. */
function buildCurlCommand(method: string, path: string, body?: object, deviceKey = 'DEVICE_KEY'): string {
  const bodyOptions = body ? [`-H 'Content-Type: application/json'`, `-d '${JSON.stringify(body)}'`] : [];
  return [
    `curl -X ${method} '${location.origin}${path}'`,
    `-H 'Authorization: Bearer ${deviceKey}'`,
    ...bodyOptions,
  ].join(' \\\n  ');
}

/** The values are zero, so that running the example unchanged bills no water. */
export function buildReadingExample(kind: StationKind, deviceKey?: string): string {
  const values = Object.fromEntries(
    getStationMetrics(kind).map((metric) => [metricDefinitions[metric].valueKey, 0]),
  );
  return buildCurlCommand(
    'POST',
    '/device/readings',
    { readings: [{ at: SHELL_TIMESTAMP, ...values }] },
    deviceKey,
  );
}

export function buildControllerExamples(
  gateId: string,
): Record<'report' | 'poll' | 'acknowledgement', string> {
  return {
    report: buildCurlCommand('PUT', `/device/gates/${gateId}`, { state: 'idle', openingPct: 0 }),
    poll: buildCurlCommand('GET', '/device/commands?timeoutSeconds=25'),
    acknowledgement: buildCurlCommand('POST', '/device/commands/COMMAND_ID/ack', {
      ok: true,
      state: 'moving',
      openingPct: 0,
    }),
  };
}
