import { DONE, accountRoutes } from '@sports-complex/contract';
import { write } from '../core/write';
import type { Feature } from '../http/feature';
import { bearerToken } from '../http/router';
import { readUser, signOut } from './account';
import { requestCode, signInByCode } from './code-sign-in';
import { codesExpire } from './codes';
import { changePassword, logIn, signUp } from './passwords';
import { updateProfile } from './profile';
import { setUp } from './set-up';

export const accountsFeature: Feature = {
  name: 'accounts',
  deadlines: [codesExpire],
  routes(route, services) {
    route(accountRoutes.setUp, ({ body }) => setUp(services, body));
    route(accountRoutes.signUp, ({ body }) => signUp(services, body));
    route(accountRoutes.logIn, ({ body }) => logIn(services, body));
    route(accountRoutes.requestCode, ({ body, request }) => requestCode(services, body.email, request.ip));
    route(accountRoutes.verifyCode, ({ body }) => signInByCode(services, body));
    route(accountRoutes.logOut, async ({ actor, request }) => {
      await write(services, (tx) => signOut(tx, actor.id, bearerToken(request)));
      return DONE;
    });
    route(accountRoutes.me, ({ actor }) => readUser(services.db, actor.id));
    route(accountRoutes.updateMe, ({ actor, body }) =>
      write(services, (tx) => updateProfile(tx, actor.id, body)),
    );
    route(accountRoutes.changePassword, ({ body, request }) =>
      changePassword(services, bearerToken(request), body),
    );
  },
};
