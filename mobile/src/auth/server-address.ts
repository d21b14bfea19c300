const ADDRESS = /^(https?:\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/\S*)?$/;
const ON_OWN_NETWORK = /^([\d.]+|\[.*\]|[\w-]+|.*\.(local|lan))$/;

/** The origin of an address as people type or paste it. Null if it is not one. */
export function parseServerAddress(typed: string): string | null {
  const [, scheme, host, port = ''] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  if (!host) return null;
  return `${scheme ?? (ON_OWN_NETWORK.test(host) ? 'http://' : 'https://')}${host}${port}`;
}
