import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, ListRow, TextField, toast } from '@/components/ui';
import { PlayerRow, findFirstPlayer, usePlayerSearch } from '@/players';

const MATCHES_SHOWN = 4;

/** A member, or with no id a walk-in. */
export type Caller = { id?: string; name: string; detail?: string | null };

/** What is typed, and then who was picked for it. */
export type PlayerDraft = { typed: string; picked?: Caller };

function Matches({ name, onPick }: { name: string; onPick(caller: Caller): void }): ReactElement {
  const { data: members = [] } = usePlayerSearch(name, MATCHES_SHOWN);
  return (
    <>
      {members.map((member) => (
        <PlayerRow key={member.id} player={member} onPress={() => onPick(member)} />
      ))}
      <ListRow dense icon="walk-outline" title={`Walk-in: ${name}`} onPress={() => onPick({ name })} />
    </>
  );
}

type Props = { value: PlayerDraft; onChange(draft: PlayerDraft): void };

/** One field finds a member or names a walk-in, since the desk often doesn't know which someone is. */
export function PlayerChoice({ value: { typed, picked }, onChange }: Props): ReactElement {
  const name = typed.trim();
  const pick = (caller?: Caller): void => onChange({ typed, picked: caller });

  if (picked) {
    return (
      <ListRow
        dense
        variant="outline"
        icon={picked.id ? 'person-outline' : 'walk-outline'}
        title={picked.name}
        subtitle={picked.id ? ['Member', picked.detail].filter(Boolean).join(' · ') : 'Walk-in'}
        trailing={<Button label="Change" size="small" variant="ghost" onPress={() => pick()} />}
      />
    );
  }
  return (
    <View className="gap-2">
      <TextField
        label="Who is it for?"
        icon="search"
        placeholder="A member or a walk-in"
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={60}
        value={typed}
        onChangeText={(text) => onChange({ typed: text })}
        onSubmitEditing={() =>
          name && findFirstPlayer(name).then((member) => pick(member ?? { name }), toast.error)
        }
      />
      {name !== '' && <Matches name={name} onPick={pick} />}
    </View>
  );
}
