import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from './startup-error';

const PORT_MESSAGE = 'must be a number from 0 to 65535';

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function isAddressRange(text: string): boolean {
  const [address = '', bits = '1', ...rest] = text.trim().split('/');
  const width = { 4: 32, 6: 128 }[isIP(address)];
  if (!width) return NAMED_RANGES.includes(text.trim());
  return rest.length === 0 && /^[1-9]\d*$/.test(bits) && Number(bits) <= width;
}

/** Whether a name or address reaches only this machine. */
export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|::1|\[::1\])$/i.test(host);
}

const onOrOff = z
  .string()
  .toLowerCase()
  .pipe(z.enum(['on', 'off'], 'must be on or off'))
  .default('on');

const folder = z.string().transform((path) => resolve(path));

const environment = z.object({
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65535, PORT_MESSAGE)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be like https://courts.example.com' })
    .transform((url) => new URL(url).origin)
    .optional(),
  DATA_DIR: folder.prefault('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SETUP_CODE: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be like smtps://user:password@host' }).optional(),
  MAIL_FROM: z.string().optional(),
  RATE_LIMITS: onOrOff,
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every(isAddressRange),
      "must list the proxy's addresses, like 127.0.0.1,10.0.0.0/8",
    )
    .optional(),
  BACKUPS: onOrOff,
  BACKUP_DIR: folder.optional(),
  ENCODER: onOrOff,
  ENCODER_DIR: folder.optional(),
  ASSISTANT_MODEL_URL: z
    .url({ protocol: /^https?$/, error: 'must be like http://localhost:11434/v1' })
    .optional(),
  ASSISTANT_MODEL: z.string().optional(),
  ASSISTANT_MODEL_KEY: z.string().optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('warn'),
});

export type Settings = z.output<typeof environment>;

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new StartupError(
    parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join(' '),
  );
}
