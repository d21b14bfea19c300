import { MAX_MEMBER_SEARCH_LENGTH, type MemberFilter } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useMoney } from '@/complex';
import { LoadMore, QueryState, Screen, Segmented, Text, TextField } from '@/components/ui';
import { useMembers } from '../hooks';
import { MemberRow } from './MemberRow';

const FILTERS: { value: MemberFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'staff', label: 'Staff' },
  { value: 'suspended', label: 'Suspended' },
];

export function MembersScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<MemberFilter>('all');
  const members = useMembers(search.trim(), filter);
  const money = useMoney();

  function showEveryone(): void {
    setSearch('');
    setFilter('all');
  }

  return (
    <Screen title="Members" backTo="/admin" onRefresh={members.refetch}>
      <View className="gap-3">
        <TextField
          label="Search by name or e-mail"
          hideLabel
          placeholder="Search by name or e-mail"
          icon="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_MEMBER_SEARCH_LENGTH}
          value={search}
          onChangeText={setSearch}
        />
        <Segmented label="Which members" options={FILTERS} value={filter} onChange={setFilter} />
      </View>
      <QueryState
        query={members}
        empty={{
          icon: 'people-outline',
          title: 'No members match',
          message: 'People appear here once they sign up.',
          action: { label: 'Show everyone', onPress: showEveryone },
        }}
      >
        {(items) => (
          <View className="gap-2.5">
            {items.map((member) => (
              <MemberRow
                key={member.id}
                member={member}
                trailing={
                  member.credit_cents > 0 && (
                    <Text variant="small" weight="bold" tone="primary" tabular>
                      {money(member.credit_cents)}
                    </Text>
                  )
                }
                onPress={() => router.push(`/admin/members/${member.id}`)}
              />
            ))}
            <LoadMore query={members} />
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
