import type { DeletionRequest } from '@sports-complex/contract';
import type { Generated } from 'kysely';

export type AccountTables = {
  /** Stored, so that every process prints the same one. */
  setup_code: { code: string };
  /** By address, since a code can also make an account. */
  sign_in_codes: {
    email: string;
    source: 'mail' | 'desk';
    code_hash: string;
    /** The network of each wrong try. */
    missed_from: string[];
    expires_at: string;
  };
  /** Where each member has signed in from; see `networkOf`. */
  known_networks: { user_id: string; network: string; signed_up_at: string | null };
  imported_rows: { fingerprint: string; user_id: string };
  /** The record of codes that staff gave out. */
  issued_codes: { position: Generated<number>; user_id: string; issued_by: string; created_at: string };
  /** Sessions that may set a password without knowing the current one. */
  password_resets: { token_hash: string; expires_at: string };
  /** `uses` counts the profiles, matches and events that show the photo. */
  photos: { url: string; user_id: string; uses: Generated<number>; created_at: string };
  deletion_requests: {
    id: Generated<string>;
    position: Generated<number>;
    user_id: string;
    status: Generated<DeletionRequest['status']>;
    created_at: string;
  };
};
