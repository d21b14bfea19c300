import { type Upkeep, formatInstant } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useCalendar } from '@/complex';
import { Notice, Text } from '@/components/ui';

type Props = { title: string; trouble: NonNullable<Upkeep['mail']['trouble']>; effect: string };

export function TroubleNotice({ title, trouble, effect }: Props): ReactElement {
  const since = formatInstant(useCalendar(), trouble.since);
  return (
    <Notice
      tone="danger"
      title={title}
      message={`It began on ${since}. ${effect} Show this to whoever runs your server:`}
    >
      <Text variant="small" selectable>
        {trouble.fault}
      </Text>
    </Notice>
  );
}
