import { memberRoutes } from '@sports-complex/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { call } from '@/api';
import { Avatar, Badge, Button, ListRow, TextField } from '@/components/ui';

const MATCHES_SHOWN = 4;

/** What is typed, and once it is picked, a member or (with no id) a walk-in. */
export type PlayerDraft = { typed: string; picked?: { id?: string; name: string; suspended?: boolean } };

type Props = { value: PlayerDraft; onChange(draft: PlayerDraft): void };

/** One field finds a member or names a walk-in, since the desk often doesn't know which someone is. */
export function PlayerChoice({ value: { typed, picked }, onChange }: Props): ReactElement {
  const q = typed.trim();
  const members = useQuery({
    queryKey: ['members', 'desk-search', q],
    queryFn: () => call(memberRoutes.list, { query: { q, limit: MATCHES_SHOWN } }),
    enabled: q !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const pick = (player: PlayerDraft['picked']): void => onChange({ typed, picked: player });

  /** Until the search has answered, a member would be taken for a walk-in. */
  async function pickFirst(): Promise<void> {
    const { data, isSuccess } = await members.refetch({ cancelRefetch: false });
    if (isSuccess) pick(data.items[0] ?? { name: q });
  }

  if (picked) {
    return (
      <ListRow
        dense
        variant="outline"
        icon={picked.id ? 'person-outline' : 'walk-outline'}
        title={picked.name}
        subtitle={picked.id ? 'Member' : 'Walk-in'}
        trailing={<Button label="Change" size="small" variant="ghost" onPress={() => pick(undefined)} />}
      />
    );
  }
  return (
    <View className="gap-2">
      <TextField
        label="Who is it for?"
        icon="search"
        placeholder="A member or a walk-in"
        error={members.isError || members.isPaused ? "Members can't be searched right now." : undefined}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={60}
        value={typed}
        onChangeText={(text) => onChange({ typed: text })}
        onSubmitEditing={() => q !== '' && void pickFirst()}
      />
      {q !== '' && (
        <>
          {members.data?.items.map((member) => (
            <ListRow
              dense
              key={member.id}
              leading={<Avatar name={member.name} url={member.photo_url} />}
              title={member.name}
              subtitle={member.email}
              subtitleLines={1}
              trailing={member.suspended && <Badge label="Suspended" tone="danger" />}
              onPress={() => pick(member)}
            />
          ))}
          <ListRow dense icon="walk-outline" title={`Walk-in: ${q}`} onPress={() => pick({ name: q })} />
        </>
      )}
    </View>
  );
}
