import type { Court, Kiosk } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useWrite } from '@/api';
import { Button, confirm } from '@/components/ui';
import { removeResource } from '../api';
import { useComplexChange } from '../hooks';

export function RemoveResource({
  resource,
  onRemoved,
}: {
  resource: Court | Kiosk;
  onRemoved(): void;
}): ReactElement {
  const { apply, prompt } = useComplexChange(onRemoved);
  const removal = useWrite(async () => {
    const message = "It can't be booked again. Past bookings keep its name.";
    if (
      await confirm({ title: `Remove ${resource.name}?`, message, confirmLabel: 'Remove', destructive: true })
    )
      await apply(removeResource(resource), `${resource.name} removed`);
  });
  return (
    <>
      <Button
        variant="ghost"
        size="small"
        icon="trash-outline"
        label={`Remove this ${'sport' in resource ? 'court' : 'kiosk'}`}
        writes
        loading={removal.isPending}
        onPress={() => removal.mutate()}
      />
      {prompt}
    </>
  );
}
