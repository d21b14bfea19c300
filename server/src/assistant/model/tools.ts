import { type JSONSchema7, type ToolSet, jsonSchema, tool } from 'ai';
import { z } from 'zod';
import { ABILITIES } from '../abilities';
import { type Intent, facetsOf } from '../request';

/** The model picks the ability, and its details are read as a member's would be. So it needs no ids or formats. */
export type LookUp = { intent: Intent; about: string | null; details: string };

/** One for each ability that has a purpose. None writes, and each sees only what the member's screens show. */
export function createTools(lookUp: (wanted: LookUp) => Promise<string>): ToolSet {
  const tools: ToolSet = {};
  for (const [intent, { purpose }] of Object.entries(ABILITIES) as [Intent, { purpose?: string }][]) {
    if (!purpose) continue;
    const facets = facetsOf(intent);
    const schema = z.object({
      details: z.string().optional(),
      ...(facets.length > 0 && { about: z.enum(facets).optional() }),
    });
    tools[intent] = tool({
      description: purpose,
      // Only the properties are sent, since each further keyword costs tokens once for every tool.
      inputSchema: jsonSchema({
        type: 'object',
        properties: z.toJSONSchema(schema).properties as JSONSchema7['properties'],
      }),
      execute(input) {
        const { about, details = '' } = schema.parse(input);
        return lookUp({ intent, about: about ? String(about) : null, details });
      },
    });
  }
  return tools;
}
