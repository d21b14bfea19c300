import type { ResourceType } from '@sports-complex/contract';
import type { ReactElement, ReactNode } from 'react';
import type { DefaultValues, Path, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useWrite } from '@/api';
import { Button, FormSheet, FormText, FormToggle, confirm, useZodForm } from '@/components/ui';
import { useComplexChange } from '../hooks';
import type { Change } from '@/stranding';

export type ResourceFields = { name: string; active: boolean };

/** How a court's form differs from a kiosk's. */
export type ResourceEditing<Fields extends ResourceFields> = {
  noun: ResourceType;
  schema: z.ZodType<Fields, Fields>;
  blank: DefaultValues<Fields>;
  save(body: Fields, id?: string): Change<unknown>;
  remove(id: string): Change<unknown>;
  renderFields(form: UseFormReturn<Fields, unknown, Fields>): ReactNode;
};

type Props<Fields extends ResourceFields> = ResourceEditing<Fields> & {
  resource?: Fields & { id: string };
  onClose(): void;
};

export function ResourceSheet<Fields extends ResourceFields>(props: Props<Fields>): ReactElement {
  const { noun, schema, blank, save, remove, renderFields, resource, onClose } = props;
  const form = useZodForm(schema, { ...blank, ...resource });
  const { apply, prompt } = useComplexChange(onClose);
  const removal = useWrite(async ({ id, name }: { id: string; name: string }) => {
    const message = "It can't be booked again. Past bookings keep its name.";
    if (await confirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove', destructive: true })) {
      await apply(remove(id), `${name} removed`);
    }
  });

  return (
    <FormSheet
      form={form}
      title={`${resource ? 'Edit' : 'New'} ${noun}`}
      submitLabel={`Save ${noun}`}
      onSubmit={(body) => apply(save(body, resource?.id), `${body.name} saved`)}
      onClose={onClose}
    >
      <FormText form={form} name={'name' as Path<Fields>} label="Name" autoCapitalize="words" />
      {renderFields(form)}
      <FormToggle form={form} name={'active' as Path<Fields>} label="Open for booking" />
      {resource && (
        <Button
          variant="ghost"
          size="small"
          icon="trash-outline"
          label={`Remove this ${noun}`}
          writes
          loading={removal.isPending}
          onPress={() => removal.mutate(resource)}
        />
      )}
      {prompt}
    </FormSheet>
  );
}
