import { accountRoutes, signUpFields } from '@sports-complex/contract';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { call, errorMessage } from '@/api';
import { Button, FormError, FormText, submitForm, toast, useIsSubmitting, useZodForm } from '@/components/ui';
import { PhotoPicker, uploadPhoto } from '@/photos';
import { rememberMe, signIn } from '@/session';
import { EMAIL_INPUT, NAME_INPUT, NEW_PASSWORD_INPUT } from '../inputs';
import { AuthFrame } from './AuthFrame';

/** Uploading needs an account, so the photo follows the sign-up and can't make it fail. */
async function saveProfilePhoto(uri: string): Promise<void> {
  try {
    rememberMe(await call(accountRoutes.updateMe, { body: { photo_url: await uploadPhoto(uri) } }));
  } catch (error) {
    toast.error(`Your photo wasn't saved; you can add one in Settings. ${errorMessage(error)}`);
  }
}

export function SignUpScreen(): ReactNode {
  const [photo, setPhoto] = useState<string | null>(null);
  const form = useZodForm(signUpFields, { name: '', email: '', password: '' });
  const name = useWatch({ control: form.control, name: 'name' });
  const submit = submitForm(form, async (body) => {
    signIn(await call(accountRoutes.signUp, { body }));
    if (photo) void saveProfilePhoto(photo);
  });
  return (
    <AuthFrame back title="Create your account" subtitle="Other players see only your name and photo.">
      <FormText
        form={form}
        name="name"
        label="Name"
        {...NAME_INPUT}
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormText
        form={form}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        form={form}
        name="password"
        label="Password"
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={submit}
      />
      <PhotoPicker
        label="Photo · optional"
        avatarOf={name}
        url={photo}
        onChange={setPhoto}
        keep={async (uri) => uri}
      />
      <FormError form={form} />
      <Button writes label="Sign up" variant="gold" loading={useIsSubmitting(form)} onPress={submit} />
    </AuthFrame>
  );
}
