import { type CodeDelivery, accountRoutes, codeFields } from '@sports-complex/contract';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { isApiError, useServerStatus } from '@/api';
import {
  Button,
  FormError,
  FormText,
  Notice,
  submitForm,
  useIsSubmitting,
  useZodForm,
} from '@/components/ui';
import { requestCode, signInByCode } from '../api';
import { useResendCode } from '../hooks';
import { EMAIL_INPUT, NAME_INPUT } from '../inputs';
import { AuthFrame } from './AuthFrame';
import { CodeBoxes } from './CodeBoxes';

/** `delivery` is missing when the member came with a code from the desk. */
type Asked = { email: string; delivery?: CodeDelivery };

function AddressStep({ email, onAsked }: { email: string; onAsked: (asked: Asked) => void }): ReactNode {
  const sendsEmail = useServerStatus().data?.sends_email;
  const form = useZodForm(accountRoutes.requestCode.body, { email });
  const submit = submitForm(form, async (body) =>
    onAsked({ ...body, delivery: await requestCode(body.email) }),
  );
  return (
    <AuthFrame
      back
      title="Sign in with a code"
      subtitle="No password needed. You can set a new one afterwards."
    >
      <FormText form={form} name="email" label="E-mail" {...EMAIL_INPUT} onSubmitEditing={submit} />
      <FormError form={form} />
      <Button
        writes
        label={sendsEmail ? 'Send me a code' : 'Continue'}
        variant="gold"
        loading={useIsSubmitting(form)}
        onPress={submit}
      />
      {sendsEmail && (
        <Button
          label="I already have a code"
          variant="ghost"
          size="small"
          onPress={submitForm(form, onAsked)}
        />
      )}
    </AuthFrame>
  );
}

function CodeStep({ email, delivery, onRestart }: Asked & { onRestart: () => void }): ReactNode {
  const [needsName, setNeedsName] = useState(false);
  const [wrongTries, setWrongTries] = useState(0);
  const form = useZodForm(codeFields, { email, code: '' });
  const code = useController({ control: form.control, name: 'code' });
  const resend = useResendCode();
  const submit = submitForm(form, (body) =>
    signInByCode(body).catch((error: unknown) => {
      if (isApiError(error, 'wrong_code')) {
        form.setValue('code', '');
        setWrongTries(wrongTries + 1);
      }
      if (!isApiError(error, 'name_required')) throw error;
      form.setValue('name', '');
      setNeedsName(true);
    }),
  );
  return (
    <AuthFrame back title="Enter your code" subtitle={`For ${email}`}>
      {delivery && <Notice message={delivery.message} />}
      <CodeBoxes
        key={wrongTries}
        error={code.fieldState.error?.message}
        onChange={code.field.onChange}
        onFilled={submit}
      />
      {needsName && (
        <FormText
          form={form}
          name="name"
          label="Name"
          hint="You are new here. What should other players call you?"
          autoFocus
          {...NAME_INPUT}
          onSubmitEditing={submit}
        />
      )}
      <FormError form={form} />
      <Button
        writes
        label={needsName ? 'Sign up' : 'Sign in'}
        variant="gold"
        loading={useIsSubmitting(form)}
        onPress={submit}
      />
      {delivery?.sent && (
        <Button
          writes
          label="Send a new code"
          variant="ghost"
          size="small"
          loading={resend.isPending}
          onPress={() => resend.mutate(email)}
        />
      )}
      <Button
        label="Use another address"
        variant="ghost"
        size="small"
        className="-my-2"
        onPress={onRestart}
      />
    </AuthFrame>
  );
}

export function CodeScreen({ email = '' }: { email?: string }): ReactNode {
  const [asked, setAsked] = useState<Asked | null>(null);
  return asked ? (
    <CodeStep {...asked} onRestart={() => setAsked(null)} />
  ) : (
    <AddressStep email={email} onAsked={setAsked} />
  );
}
