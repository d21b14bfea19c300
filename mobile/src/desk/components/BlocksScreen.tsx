import type { BlockSeries } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, LoadMore, QueryState, Screen } from '@/components/ui';
import { useBlocks } from '../api';
import { BlockRow } from './BlockRow';
import { BlockSheet } from './BlockSheet';
import { LiftSeriesSheet } from './LiftBlockSheet';

export function BlocksScreen(): ReactElement {
  const blocks = useBlocks();
  const [open, setOpen] = useState<BlockSeries | 'new'>();
  const close = (): void => setOpen(undefined);
  return (
    <Screen
      title="Blocks"
      backTo="/admin"
      onRefresh={blocks.refetch}
      footer={<Button label="Block a time" icon="add" writes onPress={() => setOpen('new')} />}
    >
      <QueryState
        query={blocks}
        empty={{
          icon: 'ban-outline',
          title: 'Nothing is blocked',
          message: 'Block courts for maintenance, rain, a holiday, an event or a weekly class.',
        }}
      >
        {(items) => (
          <View className="gap-2.5">
            {items.map((block) => (
              <BlockRow key={block.id} block={block} onPress={() => setOpen(block)} />
            ))}
          </View>
        )}
      </QueryState>
      <LoadMore query={blocks} />
      {open === 'new' ? (
        <BlockSheet onClose={close} />
      ) : (
        open && <LiftSeriesSheet series={open} onClose={close} />
      )}
    </Screen>
  );
}
