import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { SettingsError } from '../../server/platform/settings';

export async function findFreePort(preferredPort = 0): Promise<number> {
  const server = createServer().listen(preferredPort, 'localhost');
  await once(server, 'listening').catch(() => once(server.listen(0, 'localhost'), 'listening'));
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new SettingsError('--lan needs a network interface with an IPv4 address.');
  return lanAddress.address;
}
