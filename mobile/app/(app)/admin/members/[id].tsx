import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MemberScreen } from '@/members';

export default function MemberRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberScreen id={id} />;
}
