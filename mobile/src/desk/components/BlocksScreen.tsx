import { type Block, deskRoutes } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { call, usePagedQuery } from '@/api';
import { Button, EmptyState, LoadMore, QueryState, Screen } from '@/components/ui';
import { BlockRow } from './BlockRow';
import { BlockSheet } from './BlockSheet';
import { LiftBlockSheet } from './LiftBlockSheet';

export function BlocksScreen(): ReactElement {
  const blocks = usePagedQuery(['desk', 'blocks'], (cursor) =>
    call(deskRoutes.blocks, { query: { cursor } }),
  );
  const [open, setOpen] = useState<Block | 'new'>();
  const close = (): void => setOpen(undefined);
  return (
    <Screen
      title="Blocks"
      backTo="/admin"
      onRefresh={blocks.refetch}
      footer={<Button label="Block a time" icon="add" writes onPress={() => setOpen('new')} />}
    >
      <QueryState query={blocks}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="ban-outline"
              title="Nothing is blocked"
              message="Block courts for maintenance, rain, a holiday, an event or a weekly class."
            />
          ) : (
            items.map((block) => <BlockRow key={block.id} block={block} onPress={() => setOpen(block)} />)
          )
        }
      </QueryState>
      <LoadMore query={blocks} />
      {open === 'new' ? (
        <BlockSheet onClose={close} />
      ) : (
        open && <LiftBlockSheet block={open} onClose={close} />
      )}
    </Screen>
  );
}
