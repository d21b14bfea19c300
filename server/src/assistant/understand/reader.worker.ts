import { loadEncoder } from '../encoder';
import { Reader } from './reader';

export type Job = keyof Reader;
/** Each task names the encoder's folder, so a thread that replaces a crashed one needs no setting up. */
export type Task<J extends Job = Job> = { folder: string | null; job: J; input: Parameters<Reader[J]>[0] };

const readers = new Map<string | null, Promise<Reader>>();

async function createReader(folder: string | null): Promise<Reader> {
  return new Reader(folder ? await loadEncoder(folder) : null);
}

export default async function work({ folder, job, input }: Task): Promise<unknown> {
  if (!readers.has(folder)) readers.set(folder, createReader(folder));
  return (await readers.get(folder)!)[job](input as never);
}
