import { signUpFields } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { isApiError } from '@/api';
import { Button, FormError, FormText, submitForm, useIsSubmitting, useZodForm } from '@/components/ui';
import { PhotoPicker } from '@/photos';
import { signUp } from '../api';
import { EMAIL_INPUT, NAME_INPUT, NEW_PASSWORD_INPUT } from '../inputs';
import { pendingPurpose } from '../purpose';
import { AuthFrame } from './AuthFrame';

const PRIVACY = 'Other players never see your e-mail.';

export function SignUpScreen(): ReactNode {
  const [photo, setPhoto] = useState<string | null>(null);
  const form = useZodForm(signUpFields, { name: '', email: '', password: '' });
  const name = useWatch({ control: form.control, name: 'name' });
  const [takenEmail, setTakenEmail] = useState<string>();
  const purpose = pendingPurpose();
  const submit = submitForm(form, (fields) =>
    signUp(fields, photo).catch((error: unknown) => {
      setTakenEmail(isApiError(error, 'email_taken') ? fields.email : undefined);
      throw error;
    }),
  );
  return (
    <AuthFrame
      back
      title="Create your account"
      subtitle={purpose ? `One step ${purpose}. ${PRIVACY}` : PRIVACY}
      below={
        <Button
          label="I already have an account"
          variant="ghost"
          size="small"
          onPress={() => router.dismissTo('/sign-in')}
        />
      }
    >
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
      {takenEmail && (
        <Button
          label="Sign in with a code"
          variant="secondary"
          size="small"
          onPress={() => router.push({ pathname: '/code', params: { email: takenEmail } })}
        />
      )}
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
