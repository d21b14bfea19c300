import pg from 'pg';
import type { Queries } from './queries';

export const SIGNAL_CHANNEL = 'signals';

export type Listener = {
  onPayload(payload: string): void;
  /** Payloads sent between `onDown` and the next `onUp` are lost. */
  onUp(): void;
  onDown(): void;
};

/** The embedded database or PostgreSQL; the rest of the server can't tell which. */
export type Database = Queries & {
  listen(listener: Listener): Promise<void>;
  close(): Promise<void>;
};

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, (text: string) => new Date(text).toISOString());

export const POOL_SETTINGS: pg.PoolConfig = { types, connectionTimeoutMillis: 8000, pipeline: true };
