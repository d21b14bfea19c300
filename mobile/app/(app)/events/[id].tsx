import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EventScreen } from '@/events';

export default function EventRoute(): ReactElement {
  const { id, partner_id, pay } = useLocalSearchParams<{ id: string; partner_id?: string; pay?: string }>();
  return <EventScreen id={id} partnerId={partner_id} asksToPay={Boolean(pay)} />;
}
