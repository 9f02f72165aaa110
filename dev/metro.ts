import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

function spawnExpo(
  projectPath: string,
  args: string[],
  environment: NodeJS.ProcessEnv,
  isInteractive: boolean,
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...args], {
    cwd: fileURLToPath(new URL(projectPath, import.meta.url)),
    // Without these variables the CLI contacts Expo's hosted services.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: isInteractive ? 'inherit' : ['ignore', 'ignore', 'inherit'],
  });
}

export function startPreviewBundler(port: number, apiUrl: string, controlUrl: string): ChildProcess {
  const environment = {
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PUBLIC_CONTROL_URL: controlUrl,
  };
  return spawnExpo('preview', ['--localhost', '--port', String(port)], environment, false);
}

export function startPhoneBundler(port: number, apiUrl: string): ChildProcess {
  const environment = {
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: new URL(apiUrl).hostname,
  };
  return spawnExpo('../apps/mobile', ['--dev-client', '--port', String(port)], environment, true);
}

export async function waitForBundler(port: number): Promise<void> {
  const isReady = (): Promise<boolean> =>
    fetch(`http://localhost:${port}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isReady())) await sleep(200);
}

/** Metro builds on the first request, during which a browser would show a blank page. */
export async function prebuildPreview(port: number): Promise<void> {
  const fetchText = async (path: string): Promise<string> =>
    (await fetch(`http://localhost:${port}${path}`)).text();
  await fetchText(/<script src="([^"]+)"/.exec(await fetchText('/'))?.[1] ?? '/');
}
