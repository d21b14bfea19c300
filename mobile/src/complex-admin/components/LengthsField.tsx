import { formatShortLength, gameMinutes } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, ChoiceField, ChoicesField, NumberField } from '@/components/ui';

const COMMON_LENGTHS = [30, 45, 60, 90, 120, 180];
/** The chip that asks for a length of one's own. */
const OTHER = 0;

function optionsOf(lengths: number[]): { value: number; label: string }[] {
  return [...new Set(lengths)]
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: formatShortLength(value) }));
}

function OtherLength({ onAdd }: { onAdd(minutes: number): void }): ReactElement {
  const [minutes, setMinutes] = useState<number | null>(null);
  const [error, setError] = useState<string>();
  function add(): void {
    const parsed = gameMinutes.safeParse(minutes);
    if (parsed.success) onAdd(parsed.data);
    else setError(parsed.error.issues[0]?.message);
  }
  return (
    <View className="gap-2">
      <NumberField
        label="Another length (minutes)"
        autoFocus
        value={minutes}
        onChange={setMinutes}
        onSubmitEditing={add}
        error={error}
      />
      <Button label="Add this length" variant="secondary" size="small" onPress={add} />
    </View>
  );
}

/** The usual length is the first in the value. */
type Props = { value: number[] | null; onChange(lengths: number[] | null): void; error?: string };

export function LengthsField({ value, onChange, error }: Props): ReactElement {
  const lengths = value ?? [];
  const [asksOther, setAsksOther] = useState(false);

  function pick(picked: number[]): void {
    const kept = [...new Set(picked)].filter((minutes) => minutes !== OTHER);
    setAsksOther(picked.includes(OTHER));
    onChange(kept.length > 0 ? kept : null);
  }

  return (
    <>
      <ChoicesField
        label="Lengths of a game"
        hint={value ? undefined : 'With none, a game is one slot, or several up to 2 hours.'}
        error={error}
        options={[...optionsOf([...COMMON_LENGTHS, ...lengths]), { value: OTHER, label: 'Another' }]}
        value={asksOther ? [...lengths, OTHER] : lengths}
        onChange={pick}
      />
      {asksOther && <OtherLength onAdd={(minutes) => pick([...lengths, minutes])} />}
      {lengths.length > 1 && (
        <ChoiceField
          label="Usual length"
          options={optionsOf(lengths)}
          value={lengths[0]}
          onChange={(usual) => pick([usual, ...lengths])}
        />
      )}
    </>
  );
}
