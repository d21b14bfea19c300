import { type ProfileChanges, profileChanges } from '@sports-complex/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormSheet, FormText, changesIn, toast, useZodForm } from '@/components/ui';
import { PhotoField } from '@/photos';
import { useMayTakePart } from '@/players';
import { useMe, useUpdateMe } from '@/session';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { name, photo_url, phone } = useMe();
  const mayTakePart = useMayTakePart();
  const update = useUpdateMe({ silent: true });
  const form = useZodForm(profileChanges, { name, photo_url, phone: phone ?? '' });
  const photo = useController({ control: form.control, name: 'photo_url' });

  async function save(profile: ProfileChanges): Promise<void> {
    await update.mutateAsync(changesIn(form, profile));
    toast.success('Profile saved');
    onClose();
  }

  return (
    <FormSheet form={form} title="Your profile" submitLabel="Save" onSubmit={save} onClose={onClose}>
      {mayTakePart && (
        <>
          <PhotoField
            label="Photo"
            avatarOf={name}
            url={photo.field.value ?? null}
            onChange={photo.field.onChange}
            error={photo.fieldState.error?.message}
          />
          <FormText form={form} name="name" label="Name" autoComplete="name" />
        </>
      )}
      <FormText
        form={form}
        name="phone"
        label="Phone · optional"
        hint="Only staff see it, to reach you about a booking."
        inputMode="tel"
        autoComplete="tel"
      />
    </FormSheet>
  );
}
