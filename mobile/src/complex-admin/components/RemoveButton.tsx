import type { ReactElement } from 'react';
import { useWrite } from '@/api';
import { Button, confirm } from '@/components/ui';

type Props = { name: string; remove(): Promise<void> };

export function RemoveButton({ name, remove }: Props): ReactElement {
  const removal = useWrite(remove);

  async function ask(): Promise<void> {
    const message = "It can't be booked again. Past bookings keep its name.";
    if (await confirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove', destructive: true })) {
      removal.mutate();
    }
  }

  return (
    <Button
      variant="ghost"
      size="small"
      icon="trash-outline"
      label={`Remove ${name}`}
      writes
      loading={removal.isPending}
      onPress={ask}
    />
  );
}
