import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export interface PhoneLink {
  url: string;
  setConnected: (isConnected: boolean) => void;
  close: () => void;
}

/** A TCP proxy in front of the server that can be cut like a phone's coverage, open streams included. */
export async function startPhoneLink(serverPort: number): Promise<PhoneLink> {
  const sockets = new Set<Socket>();
  let isLinkConnected = true;
  const proxy = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect({ port: serverPort, host: '127.0.0.1', noDelay: true }), socket, () =>
      sockets.delete(socket),
    );
    if (!isLinkConnected) socket.destroy();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function setConnected(isConnected: boolean): void {
    isLinkConnected = isConnected;
    if (!isConnected) sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    setConnected,
    close() {
      setConnected(false);
      proxy.close();
    },
  };
}
