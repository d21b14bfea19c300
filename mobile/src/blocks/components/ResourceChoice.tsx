import { SPORTS, SPORT_NAMES } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { useComplex } from '@/complex';
import { Chip, ChipRow, Field } from '@/components/ui';
import { describePlaces } from '../block-wording';

/** With more than this, the groups come first and the rest on request. */
const MOST_LISTED = 12;

type Props = { value: string[]; onChange(ids: string[]): void; error?: string };

/** Courts and kiosks, picked one at a time or by the group. */
export function ResourceChoice({ value, onChange, error }: Props): ReactElement {
  const complex = useComplex();
  const { courts, kiosks } = complex;
  const resources = [...courts, ...kiosks];
  const [listsAll, setListsAll] = useState(resources.length <= MOST_LISTED);
  const [pickedFirst] = useState(value);
  const listed = resources.filter(({ id }) => listsAll || pickedFirst.includes(id));
  const someCourts = [
    { name: 'Uncovered', members: courts.filter(({ covered }) => !covered) },
    ...SPORTS.map((sport) => ({
      name: `All ${SPORT_NAMES[sport].toLowerCase()}`,
      members: courts.filter((court) => court.sport === sport),
    })),
  ].filter(({ members }) => members.length < courts.length);
  const groups = [
    { name: 'All courts', members: courts },
    ...someCourts,
    { name: 'All kiosks', members: kiosks },
  ].filter(({ members }) => members.length > 1);

  function chipFor(key: string, name: string, ids: string[]): ReactElement {
    const selected = ids.every((id) => value.includes(id));
    const others = value.filter((id) => !ids.includes(id));
    return (
      <Chip
        key={key}
        label={name}
        icon={selected ? 'checkmark-circle' : 'ellipse-outline'}
        selected={selected}
        onPress={() => onChange(selected ? others : [...others, ...ids])}
      />
    );
  }

  return (
    <Field label="Where" error={error} hint={listsAll ? undefined : describePlaces(complex, value)}>
      <ChipRow wrap>
        {groups.map(({ name, members }) =>
          chipFor(
            name,
            name,
            members.map(({ id }) => id),
          ),
        )}
        {listed.map(({ id, name }) => chipFor(id, name, [id]))}
        {!listsAll && <Chip label="One by one" icon="list" onPress={() => setListsAll(true)} />}
      </ChipRow>
    </Field>
  );
}
