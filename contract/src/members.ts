import { z } from 'zod';
import { booking, bookingsQuery } from './bookings';
import { byId, id, line, instant, pageOf, pageQuery, text } from './fields';
import { defineRoutes } from './route';
import { MAX_NAME_LENGTH, emailAddress, orBlank, phoneNumber, role, user } from './users';

export const member = user.omit({ push_token: true, muted_kinds: true }).extend({
  email: z.string().nullable(),
  /** False for an account that staff made, until its person signs in with a code. */
  claimed: z.boolean(),
});
export type Member = z.output<typeof member>;

/** `issued_codes` holds the latest sign-in codes that staff gave out, without the codes themselves. */
export const memberDetail = member.extend({
  no_shows: z.int(),
  issued_codes: z.array(z.object({ issued_by_name: z.string(), created_at: instant })),
});
export type MemberDetail = z.output<typeof memberDetail>;

export const memberBooking = booking.omit({ invite_code: true }).extend({ no_show: z.boolean().optional() });
export type MemberBooking = z.output<typeof memberBooking>;

export const MAX_MEMBER_SEARCH_LENGTH = 100;

export const memberFilter = z.enum(['all', 'newest', 'staff', 'suspended']);
export type MemberFilter = z.output<typeof memberFilter>;

export const memberQuery = pageQuery.extend({
  q: text('The search', MAX_MEMBER_SEARCH_LENGTH).optional(),
  filter: memberFilter.default('all'),
});
export type MemberQuery = z.output<typeof memberQuery>;

export const newMember = z.object({
  name: line('The name', MAX_NAME_LENGTH),
  email: orBlank(emailAddress).optional(),
  phone: orBlank(phoneNumber).optional(),
});
export type NewMember = z.output<typeof newMember>;

export const MAX_SUSPENDED_AT_ONCE = 500;

export const memberChanges = newMember
  .extend({ role, suspended: z.boolean(), photo_url: z.null() })
  .partial();
export type MemberChanges = z.output<typeof memberChanges>;

export const signInCode = z.object({ code: z.string(), expires_at: instant });
export type SignInCode = z.output<typeof signInCode>;

export const memberRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/admin/users',
    summary: 'Members in name order, or the newest first, searched by name, phone or e-mail',
    access: 'staff',
    query: memberQuery,
    reply: pageOf(member),
  },
  read: {
    method: 'GET',
    path: '/admin/users/:id',
    summary: 'One member',
    access: 'staff',
    params: byId,
    reply: memberDetail,
  },
  bookings: {
    method: 'GET',
    path: '/admin/users/:id/bookings',
    summary: 'The bookings that a member owns or plays in',
    access: 'staff',
    params: byId,
    query: bookingsQuery,
    reply: pageOf(memberBooking),
  },
  add: {
    method: 'POST',
    path: '/admin/users',
    summary: 'Add a member, who claims the account with a sign-in code',
    access: 'staff',
    body: newMember,
    reply: member,
  },
  suspend: {
    method: 'POST',
    path: '/admin/users/suspend',
    summary: 'Suspend many members at once',
    access: 'staff',
    body: z.object({
      user_ids: z
        .array(id)
        .min(1, 'Choose at least one member')
        .max(MAX_SUSPENDED_AT_ONCE, `Suspend at most ${MAX_SUSPENDED_AT_ONCE} members at once`),
    }),
    reply: z.object({ suspended: z.int() }),
  },
  merge: {
    method: 'POST',
    path: '/admin/users/:id/merge',
    summary: 'Move an unclaimed account, with its bookings and credit, into the one that its person made',
    access: 'staff',
    params: byId,
    body: z.object({ into_id: id }),
    reply: member,
  },
  update: {
    method: 'PATCH',
    path: '/admin/users/:id',
    summary: "Change a member's name, e-mail, phone, role or suspension, or remove their photo",
    access: 'staff',
    params: byId,
    body: memberChanges,
    reply: member,
  },
  issueCode: {
    method: 'POST',
    path: '/admin/users/:id/code',
    summary: 'Give a member a one-time sign-in code',
    access: 'staff',
    params: byId,
    reply: signInCode,
  },
});
