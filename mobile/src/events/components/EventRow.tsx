import { type EventType, type ListedEvent, formatEventTimes } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { useCalendar } from '@/complex';
import { Badge, type IconName, ListRow } from '@/components/ui';
import { STATUS_BADGES, formatAvailability, formatKind } from '../wording';

const ICONS: Record<EventType, IconName> = {
  event: 'people-outline',
  clinic: 'school-outline',
  tournament: 'trophy-outline',
};

type Props = { event: ListedEvent; onOpen(id: string): void };

export function EventRow({ event, onOpen }: Props): ReactElement {
  const calendar = useCalendar();
  const now = useNow();
  return (
    <ListRow
      icon={ICONS[event.type]}
      title={event.title}
      subtitle={`${formatEventTimes(calendar, event)}\n${formatKind(event)}`}
      onPress={() => onOpen(event.id)}
    >
      <View className="flex-row flex-wrap gap-2">
        <Badge label={formatAvailability(event, now)} tone="primary" />
        {event.my_registration && <Badge {...STATUS_BADGES[event.my_registration.status]} />}
        {event.invites.length > 0 && <Badge label="You're invited" tone="gold" icon="mail-outline" />}
      </View>
    </ListRow>
  );
}
