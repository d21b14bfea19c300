import { memberFilter } from '@sports-complex/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MembersScreen } from '@/members';

export default function MembersRoute(): ReactElement {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  return <MembersScreen filter={memberFilter.safeParse(filter).data} />;
}
