import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

export async function assertPortFree(port: number, variableName: string): Promise<void> {
  const probe = createServer().listen(port);
  await once(probe, 'listening').catch((cause: unknown) => {
    throw new Error(`Port ${port} is in use. Set ${variableName} to a free port.`, { cause });
  });
  await once(probe.close(), 'close');
}

export function getLanAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  const address =
    process.env.LAN_ADDRESS ??
    interfaces.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address)
    throw new Error('No local network address was found. Set LAN_ADDRESS to the address of this computer.');
  return address;
}
