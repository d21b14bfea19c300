import type { ServerMessage } from '@sports-complex/contract';
import type { z } from 'zod';
import { malformed } from '../core/errors';
import type { Actor, Services } from '../core/services';

export type SocketCall = { services: Services; actor: Actor; reply(message: ServerMessage): void };

/** Handles one `type` of client message. An `ApiError` that it throws goes back as an `error` message. */
export type SocketHandler = {
  type: string;
  schema: z.ZodType;
  handle(message: unknown, call: SocketCall): Promise<void>;
};

export function defineSocketHandler<S extends z.ZodObject<{ type: z.ZodLiteral<string> }>>(
  schema: S,
  handle: (message: z.output<S>, call: SocketCall) => Promise<void>,
): SocketHandler {
  return {
    type: schema.shape.type.value,
    schema,
    async handle(message, call) {
      const parsed = schema.safeParse(message);
      if (!parsed.success) throw malformed(parsed.error.issues[0]?.message ?? 'That message is not valid.');
      await handle(parsed.data, call);
    },
  };
}
