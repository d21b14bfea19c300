import { memberRoutes } from '@sports-complex/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { call } from '@/api';
import { Avatar, Button, ListRow, TextField } from '@/components/ui';

const MATCHES_SHOWN = 4;

/** A member, or with no id a walk-in. */
export type DeskPlayer = { id?: string; name: string };

type Props = { value: DeskPlayer | undefined; onChange(player: DeskPlayer | undefined): void };

/** One field finds a member or names a walk-in, since the desk often doesn't know which someone is. */
export function PlayerChoice({ value, onChange }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const q = typed.trim();
  const members = useQuery({
    queryKey: ['members', 'desk-search', q],
    queryFn: () => call(memberRoutes.list, { query: { q, limit: MATCHES_SHOWN } }),
    enabled: q !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  if (value) {
    return (
      <ListRow
        icon={value.id ? 'person-outline' : 'walk-outline'}
        title={value.name}
        subtitle={value.id ? 'Member' : 'Walk-in'}
        trailing={<Button label="Change" size="small" variant="ghost" onPress={() => onChange(undefined)} />}
      />
    );
  }
  return (
    <>
      <TextField
        label="Who is it for?"
        icon="search"
        placeholder="A member or a walk-in"
        autoCapitalize="words"
        maxLength={60}
        value={typed}
        onChangeText={setTyped}
      />
      {q !== '' && (
        <>
          {members.data?.items.map(({ id, name, email, photo_url }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} url={photo_url} />}
              title={name}
              subtitle={email}
              onPress={() => onChange({ id, name })}
            />
          ))}
          <ListRow icon="walk-outline" title={`Walk-in: ${q}`} onPress={() => onChange({ name: q })} />
        </>
      )}
    </>
  );
}
