import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordResultScreen } from '@/matches';

export default function RecordResultRoute(): ReactElement {
  const { booking_id, challenge_id, side_a, side_b, sets } = useLocalSearchParams<Record<string, string>>();
  return (
    <RecordResultScreen bookingId={booking_id} challengeId={challenge_id} {...{ side_a, side_b, sets }} />
  );
}
