import { type ProfileChanges, profileChanges } from '@sports-complex/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormSheet, FormText, toast, useZodForm } from '@/components/ui';
import { PhotoField } from '@/photos';
import { useMe, useUpdateMe } from '@/session';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { name, photo_url } = useMe();
  const update = useUpdateMe({ silent: true });
  const form = useZodForm(profileChanges, { name, photo_url });
  const photo = useController({ control: form.control, name: 'photo_url' });

  async function save(changes: ProfileChanges): Promise<void> {
    await update.mutateAsync(changes);
    toast.success('Profile saved');
    onClose();
  }

  return (
    <FormSheet form={form} title="Name and photo" submitLabel="Save" onSubmit={save} onClose={onClose}>
      <PhotoField
        label="Photo"
        avatarOf={name}
        url={photo.field.value ?? null}
        onChange={photo.field.onChange}
        error={photo.fieldState.error?.message}
      />
      <FormText form={form} name="name" label="Name" autoComplete="name" />
    </FormSheet>
  );
}
