import {
  MAX_MEMBER_SEARCH_LENGTH,
  type Member,
  type MemberFilter,
  formatInstant,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCalendar, useMoney } from '@/complex';
import {
  Button,
  Chip,
  ChipRow,
  Icon,
  LoadMore,
  Pressable,
  QueryState,
  Screen,
  Text,
  TextField,
} from '@/components/ui';
import { canBeSuspended } from '../account-actions';
import { useMembers } from '../hooks';
import { ListActions } from './ListActions';
import { MemberRow } from './MemberRow';
import { SuspendBar } from './SuspendBar';

const FILTERS: { value: MemberFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'newest', label: 'Newest' },
  { value: 'staff', label: 'Staff' },
  { value: 'suspended', label: 'Suspended' },
];

type RowProps = { member: Member; note?: string };

function LinkedRow({ member, note }: RowProps): ReactElement {
  const money = useMoney();
  return (
    <MemberRow
      member={member}
      note={note}
      trailing={
        member.credit_cents > 0 && (
          <Text variant="small" weight="bold" tone="primary" tabular>
            {money(member.credit_cents)}
          </Text>
        )
      }
      onPress={() => router.push(`/admin/members/${member.id}`)}
    />
  );
}

function TickedRow({
  ticked,
  onPress,
  ...row
}: RowProps & { ticked: boolean; onPress(): void }): ReactElement {
  if (!canBeSuspended(row.member)) return <MemberRow {...row} />;
  return (
    <Pressable role="checkbox" aria-checked={ticked} onPress={onPress} className="active:opacity-70">
      <MemberRow
        {...row}
        variant={ticked ? 'outline' : 'plain'}
        trailing={<Icon name={ticked ? 'checkbox' : 'square-outline'} size={24} tone="primary" />}
      />
    </Pressable>
  );
}

export function MembersScreen({ filter: linkedFilter = 'all' }: { filter?: MemberFilter }): ReactElement {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(linkedFilter);
  /** Null unless members are being chosen for suspension. */
  const [tickedIds, setTickedIds] = useState<string[] | null>(null);
  const members = useMembers(search, filter);
  const calendar = useCalendar();

  function showEveryone(): void {
    setSearch('');
    setFilter('all');
  }

  function rowOf(member: Member): ReactElement {
    const { id, created_at } = member;
    const note = filter === 'newest' ? `Joined ${formatInstant(calendar, created_at)}` : undefined;
    if (!tickedIds) return <LinkedRow key={id} member={member} note={note} />;
    const ticked = tickedIds.includes(id);
    const toggle = (): void =>
      setTickedIds(ticked ? tickedIds.filter((other) => other !== id) : [...tickedIds, id]);
    return <TickedRow key={id} member={member} note={note} ticked={ticked} onPress={toggle} />;
  }

  return (
    <Screen
      title="Members"
      backTo="/admin"
      onRefresh={members.refetch}
      footer={
        tickedIds && <SuspendBar shown={members.data ?? []} tickedIds={tickedIds} onChange={setTickedIds} />
      }
    >
      <View className="gap-3">
        <ListActions />
        <TextField
          label="Search by name, phone or e-mail"
          hideLabel
          placeholder="Name, phone or e-mail"
          icon="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_MEMBER_SEARCH_LENGTH}
          value={search}
          onChangeText={setSearch}
        />
        <ChipRow wrap>
          {FILTERS.map(({ value, label }) => (
            <Chip key={value} label={label} selected={value === filter} onPress={() => setFilter(value)} />
          ))}
        </ChipRow>
        {filter === 'newest' && !tickedIds && (
          <Button
            label="Choose members to suspend"
            icon="checkbox-outline"
            variant="outline"
            size="small"
            onPress={() => setTickedIds([])}
          />
        )}
      </View>
      <QueryState
        query={members}
        empty={{
          icon: 'people-outline',
          title: 'No members match',
          message: 'Try the start of a name, or part of a phone number.',
          action: { label: 'Show everyone', onPress: showEveryone },
        }}
      >
        {(items) => (
          <View className="gap-2.5">
            {items.map(rowOf)}
            <LoadMore query={members} />
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
