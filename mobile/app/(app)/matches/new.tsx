import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordResultScreen } from '@/matches';

export default function RecordResultRoute(): ReactElement {
  const params = useLocalSearchParams<{ booking_id?: string; challenge_id?: string }>();
  return <RecordResultScreen bookingId={params.booking_id} challengeId={params.challenge_id} />;
}
