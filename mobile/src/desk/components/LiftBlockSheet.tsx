import { type Block, deskRoutes } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { call, useWrite } from '@/api';
import { Button, Sheet, Text } from '@/components/ui';
import { DESK_TOPICS } from '../api';
import { BlockRow } from './BlockRow';

export function LiftBlockSheet({ block, onClose }: { block: Block; onClose(): void }): ReactElement {
  const lift = useWrite((id: string) => call(deskRoutes.removeBlock, { params: { id } }), {
    outdates: [...DESK_TOPICS],
    success: 'Block lifted',
    onSuccess: onClose,
  });
  return (
    <Sheet open title="Blocked" onClose={onClose}>
      <BlockRow block={block} />
      <Button label="Lift this one" writes disabled={lift.isPending} onPress={() => lift.mutate(block.id)} />
      <Button
        label="Lift all of it"
        variant="secondary"
        writes
        disabled={lift.isPending}
        onPress={() => lift.mutate(block.series_id)}
      />
      <Text variant="small" tone="muted">
        All of it means every court and week that was blocked together with this one.
      </Text>
    </Sheet>
  );
}
