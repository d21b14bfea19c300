import cookies from '@fastify/cookie';
import { DONE, accountRoutes } from '@sports-complex/contract';
import { write } from '../core/write';
import type { Feature } from '../http/feature';
import { bearerToken } from '../http/router';
import { readUser, signOut } from './account';
import { requestCode, signInByCode } from './code-sign-in';
import { codesExpire } from './codes';
import { networkOf } from './networks';
import { changePassword, logIn, signUp } from './passwords';
import { updateProfile } from './profile';
import { clearCookie, keepInCookie, tokenInCookie } from './session-cookie';
import { setUp } from './set-up';

export const accountsFeature: Feature = {
  name: 'accounts',
  deadlines: [codesExpire],
  async extend(scope) {
    await scope.register(cookies);
  },
  routes(route, services) {
    route(accountRoutes.setUp, ({ body, request }) => setUp(services, body, networkOf(request)));
    route(accountRoutes.signUp, ({ body, request }) => signUp(services, body, networkOf(request)));
    route(accountRoutes.logIn, ({ body, request }) => logIn(services, body, networkOf(request)));
    route(accountRoutes.requestCode, ({ body, request }) =>
      requestCode(services, body.email, networkOf(request)),
    );
    route(accountRoutes.verifyCode, ({ body, request }) => signInByCode(services, body, networkOf(request)));
    route(accountRoutes.keepSession, async ({ request, reply }) => {
      keepInCookie(reply, bearerToken(request));
      return DONE;
    });
    route(accountRoutes.restoreSession, async ({ request }) => ({
      token: await tokenInCookie(services, request),
    }));
    route(accountRoutes.logOut, async ({ actor, request, reply }) => {
      await write(services, (tx) => signOut(tx, actor.id, bearerToken(request)));
      clearCookie(reply);
      return DONE;
    });
    route(accountRoutes.me, ({ actor }) => readUser(services.db, actor.id));
    route(accountRoutes.updateMe, ({ actor, body }) =>
      write(services, (tx) => updateProfile(tx, actor, body)),
    );
    route(accountRoutes.changePassword, ({ body, request }) =>
      changePassword(services, { token: bearerToken(request), network: networkOf(request) }, body),
    );
  },
};
