import type { WebSocket } from 'ws';
import type { Actor } from '../core/services';
import type { Recipients } from '../core/signals';

export type Member = { socket: WebSocket; token: string; actor: Actor };

/** A client this far behind has stopped reading; it refetches when it comes back. */
const MAX_BACKLOG_BYTES = 1024 * 1024;

/** This process's signed-in sockets, by whom a message can be addressed to. */
export class Members {
  readonly #everyone = new Set<Member>();
  readonly #staff = new Set<Member>();
  readonly #byUser = new Map<string, Set<Member>>();

  add(member: Member): void {
    const { id, role } = member.actor;
    this.#everyone.add(member);
    if (role === 'staff') this.#staff.add(member);
    else this.#staff.delete(member);
    this.#byUser.set(id, (this.#byUser.get(id) ?? new Set<Member>()).add(member));
  }

  remove(member: Member): void {
    this.#everyone.delete(member);
    this.#staff.delete(member);
    const own = this.#byUser.get(member.actor.id);
    own?.delete(member);
    if (own?.size === 0) this.#byUser.delete(member.actor.id);
  }

  in(to: Recipients): ReadonlySet<Member> {
    if (to === 'everyone') return this.#everyone;
    if (to === 'staff') return this.#staff;
    if ('user_id' in to) return this.#byUser.get(to.user_id) ?? new Set();
    return new Set(to.user_ids.flatMap((id) => [...(this.#byUser.get(id) ?? [])]));
  }

  send(to: Recipients, message: unknown): void {
    const members = this.in(to);
    if (members.size === 0) return;
    const bytes = Buffer.from(JSON.stringify(message));
    for (const { socket } of members) {
      if (socket.bufferedAmount > MAX_BACKLOG_BYTES) socket.terminate();
      else socket.send(bytes, { binary: false });
    }
  }
}
