import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { renderANSI, renderUnicodeCompact } from 'uqr';
import { isLoopback } from '../core/settings';

const EVERY_ADDRESS = ['0.0.0.0', '::'];
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vboxnet|utun|tun|vEthernet)/;

function addressOnLocalNetwork(): string | undefined {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function withQrCode(invitation: string, url: string): string[] {
  // Colours keep the code dark on light in any terminal; a log file gets plain characters.
  const render = process.stdout.isTTY ? renderANSI : renderUnicodeCompact;
  return [`${invitation}, scan this or open ${url}`, render(url)];
}

/** The lines that say where the server is: its address first, then how phones reach it. */
export function describeAddress({ address, port }: AddressInfo, publicUrl?: string): string[] {
  const urlOf = (host: string): string => `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
  const onEveryAddress = EVERY_ADDRESS.includes(address);
  const ready = `Ready at ${urlOf(onEveryAddress ? 'localhost' : address)}`;
  if (publicUrl) return [ready, ...withQrCode('On a phone', publicUrl)];
  if (isLoopback(address)) {
    return [
      ready,
      "Only this machine can open it. For members' phones, put an HTTPS proxy in front: see docs/operations.md.",
      'For a trial on your own network, set HOST=0.0.0.0. Passwords then travel unencrypted.',
    ];
  }
  const forPhones = onEveryAddress ? addressOnLocalNetwork() : address;
  if (!forPhones) return [ready];
  return [ready, ...withQrCode('For an unencrypted trial on a phone on the same network', urlOf(forPhones))];
}
