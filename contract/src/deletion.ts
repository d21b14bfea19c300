import { z } from 'zod';
import { byId, id, instant, pageOf, pageQuery } from './fields';
import { defineRoutes } from './route';

export const DELETION_DAYS = 30;

export const deletionRequest = z.object({
  id,
  user_id: id,
  status: z.enum(['open', 'done']),
  name: z.string(),
  /** Null once done. */
  email: z.string().nullable(),
  credit_cents: z.int(),
  /** Paid for upcoming bookings and events, which the deletion cancels. */
  prepaid_cents: z.int(),
  /** Negative once overdue. */
  days_left: z.int(),
  created_at: instant,
});
export type DeletionRequest = z.output<typeof deletionRequest>;

export const deletionRoutes = defineRoutes({
  request: {
    method: 'POST',
    path: '/deletion-requests',
    summary: 'Ask for your data to be deleted',
    reply: deletionRequest,
  },
  queue: {
    method: 'GET',
    path: '/admin/deletion-requests',
    summary: 'Open deletion requests, oldest first',
    access: 'staff',
    query: pageQuery,
    reply: pageOf(deletionRequest),
  },
  complete: {
    method: 'POST',
    path: '/admin/deletion-requests/:id/complete',
    summary: "Delete a member's data and close their credit",
    access: 'staff',
    params: byId,
    reply: deletionRequest,
  },
});
