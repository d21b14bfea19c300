import { profileChanges } from '@sports-complex/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  Button,
  FormError,
  FormText,
  Sheet,
  submitForm,
  toast,
  useIsSubmitting,
  useZodForm,
} from '@/components/ui';
import { PhotoField } from '@/photos';
import { useMe, useUpdateMe } from '@/session';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { name, photo_url } = useMe();
  const update = useUpdateMe({ silent: true });
  const form = useZodForm(profileChanges, { name, photo_url });
  const photo = useController({ control: form.control, name: 'photo_url' });
  const submit = submitForm(form, async (changes) => {
    await update.mutateAsync(changes);
    toast.success('Profile saved');
    onClose();
  });
  return (
    <Sheet open title="Name and photo" onClose={onClose}>
      <PhotoField
        label="Photo"
        avatarOf={name}
        url={photo.field.value ?? null}
        onChange={photo.field.onChange}
        error={photo.fieldState.error?.message}
      />
      <FormText form={form} name="name" label="Name" autoComplete="name" onSubmitEditing={submit} />
      <FormError form={form} />
      <Button writes label="Save" loading={useIsSubmitting(form)} onPress={submit} />
    </Sheet>
  );
}
