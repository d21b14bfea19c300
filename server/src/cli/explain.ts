import { ApiError } from '../core/errors';
import { StartupError } from '../core/startup-error';
import { DatabaseAway } from '../db/connection';

type SystemError = NodeJS.ErrnoException & { address?: string; port?: number; hostname?: string };

const FILE_FAULTS: Record<string, string> = {
  EACCES: 'permission is denied',
  EPERM: 'permission is denied',
  EROFS: 'the disk is read-only',
  ENOSPC: 'the disk is full',
  ENOENT: 'it does not exist',
  ENOTDIR: 'part of the path is not a folder',
  EEXIST: 'a file is in the way',
  EISDIR: 'it is a folder',
};

function explainListening({ code, address, hostname, port }: SystemError): string {
  if (code === 'EADDRINUSE') return `Port ${port} is taken. Stop what is using it, or set another PORT.`;
  if (code === 'EACCES') return `Port ${port} needs more rights. Set a PORT above 1023.`;
  return `HOST ${address ?? hostname} is not an address of this machine.`;
}

/** One line for a fault that the operator can put right, or null for a fault in the program. */
export function explain(error: unknown): string | null {
  if (error instanceof StartupError || error instanceof ApiError) return error.message;
  if (error instanceof DatabaseAway) return `The database can't be used: ${error.message}.`;
  if (!(error instanceof Error)) return null;
  const { syscall, code = '', path }: SystemError = error;
  if (syscall === 'listen' || syscall === 'getaddrinfo') return explainListening(error);
  const fault = FILE_FAULTS[code];
  return syscall && fault ? `Can't use ${path ?? 'the disk'}: ${fault}.` : null;
}
