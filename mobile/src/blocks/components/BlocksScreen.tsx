import type { BlockSeries } from '@sports-complex/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useToday } from '@/complex';
import { Button, LoadMore, QueryState, Screen } from '@/components/ui';
import { useEvent } from '@/events';
import { useBlocks } from '../hooks';
import { BlockRow } from './BlockRow';
import { BlockSheet } from './BlockSheet';
import { LiftSeriesSheet } from './LiftBlockSheet';

function EventBlockSheet({ id, ...sheet }: { id: string; date: string; onClose(): void }): ReactNode {
  const { data: event } = useEvent(id);
  return event && <BlockSheet event={event} {...sheet} />;
}

/** With an `eventId`, it opens on a new block for that event. */
export function BlocksScreen({ eventId }: { eventId?: string }): ReactElement {
  const today = useToday();
  const blocks = useBlocks();
  const [open, setOpen] = useState<BlockSeries | 'new' | 'event' | undefined>(eventId ? 'event' : undefined);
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
      {open === 'new' && <BlockSheet date={today} onClose={close} />}
      {open === 'event' && eventId && <EventBlockSheet id={eventId} date={today} onClose={close} />}
      {typeof open === 'object' && <LiftSeriesSheet series={open} onClose={close} />}
    </Screen>
  );
}
