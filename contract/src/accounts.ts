import { z } from 'zod';
import { complexDetails } from './complex';
import { done, line, text } from './fields';
import { NOTIFICATION_KINDS, notificationKind } from './notifications';
import { photoUrl } from './photos';
import { defineRoutes } from './route';
import { MAX_NAME_LENGTH, emailAddress as email, orBlank, phoneNumber, user } from './users';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits of your code`;
const LONG_PASSWORD_MESSAGE = `A password can have at most ${MAX_PASSWORD_LENGTH} characters`;

const name = line('Your name', MAX_NAME_LENGTH);
const knownPassword = z.string('Enter your password').max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE);
const newPassword = z
  .string('Choose a password')
  .min(MIN_PASSWORD_LENGTH, `Use ${MIN_PASSWORD_LENGTH} characters or more`)
  .max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE);
const code = z
  .string(CODE_MESSAGE)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE);

export const signUpFields = z.object({ name, email, password: newPassword });
export type SignUpFields = z.output<typeof signUpFields>;

export const setUpFields = signUpFields.extend({
  setup_code: line('The set-up code', 200),
  complex: complexDetails,
  /** Adds a few courts, kiosks and opening hours to start from. */
  starter: z.boolean().optional(),
});
export type SetUpFields = z.output<typeof setUpFields>;

export const logInFields = z.object({ email, password: knownPassword.min(1, 'Enter your password') });
export type LogInFields = z.output<typeof logInFields>;

/** An address with no account answers 422 `name_required`, and its code stays good, until a name comes too. */
export const codeFields = z.object({ email, code, name: name.nullish() });
export type CodeFields = z.output<typeof codeFields>;

export const profileChanges = z
  .object({
    name,
    photo_url: photoUrl.nullable(),
    phone: orBlank(phoneNumber),
    push_token: text('The push token', 500).nullable(),
    muted_kinds: z.array(notificationKind).max(NOTIFICATION_KINDS.length),
  })
  .partial();
export type ProfileChanges = z.output<typeof profileChanges>;

/** The current password isn't needed if there is none, or within an hour of signing in by code. */
export const passwordChange = z.object({ current_password: knownPassword.optional(), password: newPassword });
export type PasswordChange = z.output<typeof passwordChange>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.output<typeof signedIn>;

/** `password_cleared`: this was the account's first code, which ended its password and other sessions. */
export const signedInByCode = signedIn.extend({ password_cleared: z.boolean() });
export type SignedInByCode = z.output<typeof signedInByCode>;

/** The message says where to get the code, whether or not it was e-mailed. */
export const codeDelivery = z.object({ sent: z.boolean(), message: z.string() });
export type CodeDelivery = z.output<typeof codeDelivery>;

export const accountRoutes = defineRoutes({
  setUp: {
    method: 'POST',
    path: '/setup',
    summary: 'Name the complex and make its first staff account; works once',
    access: 'public',
    body: setUpFields,
    reply: signedIn,
  },
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Make an account',
    access: 'public',
    body: signUpFields,
    reply: signedIn,
  },
  logIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'public',
    body: logInFields,
    reply: signedIn,
  },
  requestCode: {
    method: 'POST',
    path: '/auth/code/request',
    summary: 'E-mail a one-time code',
    access: 'public',
    body: z.object({ email }),
    reply: codeDelivery,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/code/verify',
    summary: 'Sign in or sign up with a one-time code',
    access: 'public',
    body: codeFields,
    reply: signedInByCode,
  },
  keepSession: {
    method: 'POST',
    path: '/auth/keep',
    summary: 'Keep this session in a cookie, for a browser that may lose its token',
    reply: done,
  },
  restoreSession: {
    method: 'POST',
    path: '/auth/restore',
    summary: 'The token that the cookie holds, or null; no other route reads the cookie',
    access: 'public',
    reply: z.object({ token: z.string().nullable() }),
  },
  logOut: { method: 'POST', path: '/auth/logout', summary: 'End this session', reply: done },
  me: { method: 'GET', path: '/me', summary: 'Your account', reply: user },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name, photo, phone or notification settings',
    body: profileChanges,
    reply: user,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: 'Set a new password, which ends your other sessions',
    body: passwordChange,
    reply: user,
  },
});
