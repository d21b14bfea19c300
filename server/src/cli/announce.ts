import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { renderANSI, renderUnicodeCompact } from 'uqr';

const EVERY_ADDRESS = ['0.0.0.0', '::'];
const LOOPBACK = /^(127\.|::1$)/;
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vboxnet|utun|tun|vEthernet)/;

function addressOnLocalNetwork(): string | undefined {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** The lines that say where the server is: its address first, then one for phones with its QR code. */
export function describeAddress({ address, port }: AddressInfo): string[] {
  const urlOf = (host: string): string => `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
  const onEveryAddress = EVERY_ADDRESS.includes(address);
  const ready = `Ready at ${urlOf(onEveryAddress ? 'localhost' : address)}`;
  if (LOOPBACK.test(address))
    return [ready, 'Only this machine can open it. Set HOST=0.0.0.0 to let phones in.'];
  const forPhones = onEveryAddress ? addressOnLocalNetwork() : address;
  if (!forPhones) return [ready];
  // Colours keep the code dark on light in any terminal; a log file gets plain characters.
  const render = process.stdout.isTTY ? renderANSI : renderUnicodeCompact;
  return [
    ready,
    `On a phone on the same network, scan this or open ${urlOf(forPhones)}`,
    render(urlOf(forPhones)),
  ];
}
