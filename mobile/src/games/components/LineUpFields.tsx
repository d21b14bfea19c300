import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, ChoiceField, TextField } from '@/components/ui';
import { PlayerPicker } from '@/players';
import type { LineUpEditor } from '../useLineUp';
import { shortNameOf } from '../wording';

const DOUBLES_PARTNERS = 3;

/** Tennis is mostly singles, and a team sport has no usual number. */
function likelyNeed({ sport, vacancies }: LineUpEditor): number {
  const fillsUp = sport === 'tennis' ? vacancies < DOUBLES_PARTNERS : vacancies <= DOUBLES_PARTNERS;
  return fillsUp ? vacancies : 1;
}

function OpenSpotFields({ editor: { value, vacancies, change } }: { editor: LineUpEditor }): ReactElement {
  const counts = Array.from({ length: vacancies }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
  }));
  return (
    <View className="gap-4 pt-2">
      {counts.length > 1 && (
        <ChoiceField
          label="Players needed"
          options={counts}
          value={value.open_spots}
          onChange={(open_spots) => change({ open_spots })}
        />
      )}
      <TextField
        label="Note for those who might join"
        placeholder="Such as your level"
        hint="All members see this game and who is in it, until it is full."
        maxLength={80}
        value={value.open_note}
        onChangeText={(open_note) => change({ open_note })}
      />
    </View>
  );
}

/** Partners and friends one tap each, a search for anyone else, and the places to offer to all members. */
export function LineUpFields({
  editor,
  ownerId,
}: {
  editor: LineUpEditor;
  ownerId: string | null;
}): ReactElement {
  const { value, vacancies, change } = editor;
  const { player_ids, guests, open_spots } = value;
  const members = editor.members.filter(({ id }) => id !== ownerId);
  const need = open_spots || likelyNeed(editor);
  return (
    <>
      <ChipRow wrap>
        {members.map((member) => {
          const plays = player_ids.includes(member.id);
          return (
            <Chip
              key={member.id}
              label={shortNameOf(member, members)}
              accessibilityLabel={member.name}
              icon={plays ? 'checkmark' : undefined}
              selected={plays}
              disabled={!plays && vacancies <= 0}
              onPress={() =>
                plays
                  ? change({ player_ids: player_ids.filter((id) => id !== member.id) })
                  : editor.add(member)
              }
            />
          );
        })}
        {guests.map((name, index) => (
          <Chip
            key={`${index} ${name}`}
            label={`${name} (guest)`}
            accessibilityLabel={`Remove ${name} (guest)`}
            icon="close"
            variant="tint"
            onPress={() => change({ guests: guests.filter((_, at) => at !== index) })}
          />
        ))}
        {vacancies > 0 && (
          <>
            <PlayerPicker
              label="Add a player"
              excludeIds={[ownerId ?? '', ...player_ids]}
              onPick={editor.add}
              onGuest={editor.takesGuests ? (name) => change({ guests: [...guests, name] }) : undefined}
              opener={(open) => (
                <Chip label={editor.takesGuests ? 'Member or guest' : 'Member'} icon="add" onPress={open} />
              )}
            />
            <Chip
              label={`Need ${need}`}
              icon="megaphone-outline"
              selected={open_spots > 0}
              onPress={() => change({ open_spots: open_spots > 0 ? 0 : need })}
            />
          </>
        )}
      </ChipRow>
      {open_spots > 0 && <OpenSpotFields editor={editor} />}
    </>
  );
}
