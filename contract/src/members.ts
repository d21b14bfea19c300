import { z } from 'zod';
import { MAX_AMOUNT_CENTS, byId, idempotencyHeader, instant, pageOf, pageQuery, text } from './fields';
import { ledgerEntry } from './payments';
import { defineRoutes } from './route';
import { role, user } from './users';

export const member = user.omit({ push_token: true, muted_kinds: true }).extend({
  /** False for an account that staff made, until its person signs in with a code. */
  claimed: z.boolean(),
});
export type Member = z.output<typeof member>;

/** `issued_codes` holds the latest sign-in codes that staff gave out, without the codes themselves. */
export const memberDetail = member.extend({
  issued_codes: z.array(z.object({ issued_by_name: z.string(), created_at: instant })),
});
export type MemberDetail = z.output<typeof memberDetail>;

export const MAX_MEMBER_SEARCH_LENGTH = 100;

const MEMBER_FILTERS = ['all', 'staff', 'suspended'] as const;
export type MemberFilter = (typeof MEMBER_FILTERS)[number];

export const memberQuery = pageQuery.extend({
  q: text('The search', MAX_MEMBER_SEARCH_LENGTH).optional(),
  filter: z.enum(MEMBER_FILTERS).default('all'),
});
export type MemberQuery = z.output<typeof memberQuery>;

export const memberChanges = z.object({ role, suspended: z.boolean(), photo_url: z.null() }).partial();
export type MemberChanges = z.output<typeof memberChanges>;

/** A negative amount corrects a mistake or pays a balance out. */
export const creditChange = z.object({
  amount_cents: z
    .int('Give an amount such as 40 or 40.50')
    .min(-MAX_AMOUNT_CENTS, 'That amount is too large')
    .max(MAX_AMOUNT_CENTS, 'That amount is too large')
    .refine((amount) => amount !== 0, 'Give an amount other than zero'),
});

export const signInCode = z.object({ code: z.string(), expires_at: instant });
export type SignInCode = z.output<typeof signInCode>;

export const memberRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/admin/users',
    summary: 'Members in name order, searched by name, phone or e-mail',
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
  update: {
    method: 'PATCH',
    path: '/admin/users/:id',
    summary: "Change a member's role or suspension, or remove their photo",
    access: 'staff',
    params: byId,
    body: memberChanges,
    reply: member,
  },
  ledger: {
    method: 'GET',
    path: '/admin/users/:id/credit',
    summary: "A member's credit history, newest first",
    access: 'staff',
    params: byId,
    query: pageQuery,
    reply: pageOf(ledgerEntry),
  },
  changeCredit: {
    method: 'POST',
    path: '/admin/users/:id/credit',
    summary: 'Add credit, or take it off with a negative amount',
    access: 'staff',
    params: byId,
    headers: idempotencyHeader,
    body: creditChange,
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
