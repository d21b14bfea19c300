import {
  type CodeDelivery,
  type CodeFields,
  type LogInFields,
  type PasswordChange,
  type SetUpFields,
  type SignUpFields,
  type SignedIn,
  accountRoutes,
} from '@sports-complex/contract';
import { call, errorMessage, invalidateAll, isApiError } from '@/api';
import { toast } from '@/components/ui';
import { uploadPhoto } from '@/photos';
import { openAfterSignIn, rememberMe, signIn } from '@/session';
import { usePasswordPrompt } from './password-prompt';

export async function logIn(body: LogInFields): Promise<void> {
  signIn(await call(accountRoutes.logIn, { body }));
}

/** After a lost reply, a second try finds the account made. Its password then opens it. */
function logInIfRefusedAs(
  code: string,
  { email, password }: LogInFields,
): (error: unknown) => Promise<SignedIn> {
  return async (error) => {
    if (!isApiError(error, code)) throw error;
    return call(accountRoutes.logIn, { body: { email, password } }).catch(() => Promise.reject(error));
  };
}

/** Uploading needs an account, so the photo follows the sign-up and can't make it fail. */
async function saveProfilePhoto(uri: string): Promise<void> {
  try {
    rememberMe(await call(accountRoutes.updateMe, { body: { photo_url: await uploadPhoto(uri) } }));
  } catch (error) {
    toast.error(`Your photo wasn't saved; you can add one in Settings. ${errorMessage(error)}`);
  }
}

export async function signUp(body: SignUpFields, photoUri: string | null): Promise<void> {
  signIn(await call(accountRoutes.signUp, { body }).catch(logInIfRefusedAs('email_taken', body)));
  if (photoUri) void saveProfilePhoto(photoUri);
}

export async function setUp(body: SetUpFields): Promise<void> {
  const session = await call(accountRoutes.setUp, { body }).catch(logInIfRefusedAs('already_set_up', body));
  openAfterSignIn('/admin/first-day');
  signIn(session);
  void invalidateAll();
}

export function requestCode(email: string): Promise<CodeDelivery> {
  return call(accountRoutes.requestCode, { body: { email } });
}

export async function signInByCode(body: CodeFields): Promise<void> {
  const session = await call(accountRoutes.verifyCode, { body });
  usePasswordPrompt.setState({ reason: session.password_cleared ? 'cleared' : 'offer' });
  signIn(session);
}

export async function changePassword({ password, current_password }: PasswordChange): Promise<void> {
  const body = { password, current_password: current_password || undefined };
  rememberMe(await call(accountRoutes.changePassword, { body }));
}
