import {
  type ListedEvent,
  formatEventTimes,
  formatInstant,
  isRegistrationOpen,
} from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { useCalendar, useMoney } from '@/complex';
import { Card, Icon, type IconName, Text } from '@/components/ui';
import { formatAvailability, formatKind } from '../wording';

function Fact({ icon, children }: { icon: IconName; children: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={18} tone="muted" />
      <Text tone="muted" tabular className="flex-1">
        {children}
      </Text>
    </View>
  );
}

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Card className="min-w-[45%] max-w-full grow">
      <View className="items-center gap-1">
        <Text variant="title" tone="primary" tabular>
          {value}
        </Text>
        <Text variant="caption" tone="muted" className="text-center">
          {label}
        </Text>
      </View>
    </Card>
  );
}

export function EventSummary({ event }: { event: ListedEvent }): ReactElement {
  const calendar = useCalendar();
  const money = useMoney();
  const now = useNow();
  const isPair = event.format === 'pair';
  const isOpen = isRegistrationOpen(event, now);
  const spots = isOpen ? event.spots_left : event.capacity - event.spots_left;
  return (
    <View className="gap-4">
      <View className="gap-2">
        <Text variant="label" tone="primary">
          {formatKind(event)}
        </Text>
        <Text variant="display" role="heading">
          {event.title}
        </Text>
        <Fact icon="calendar-outline">{formatEventTimes(calendar, event)}</Fact>
        <Fact icon="hourglass-outline">
          {isOpen
            ? `Register by ${formatInstant(calendar, event.registration_closes)}`
            : formatAvailability(event, now)}
        </Fact>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Figure
          value={event.fee_cents === 0 ? 'Free' : money(event.fee_cents)}
          label={isPair ? 'Fee per pair' : 'Fee per player'}
        />
        <Figure
          value={`${spots} of ${event.capacity}`}
          label={`${isPair ? 'Pair spots' : 'Spots'} ${isOpen ? 'left' : 'taken'}`}
        />
      </View>
    </View>
  );
}
