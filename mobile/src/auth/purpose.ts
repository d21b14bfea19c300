import { pendingLink } from '@/session';

/** What a link or a tapped time was for, to follow "Sign in". */
export function pendingPurpose(): string | null {
  const link = pendingLink() ?? '';
  if (link.startsWith('/games/')) return 'to join the game';
  return link.startsWith('/book?') ? 'to book this time' : null;
}
