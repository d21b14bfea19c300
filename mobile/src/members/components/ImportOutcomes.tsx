import { type ImportReport, type ImportRow, countOf } from '@sports-complex/contract';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useMoney } from '@/complex';
import { Button, Chip, ChipRow, ListRow, Notice, Text } from '@/components/ui';

const ROWS_AT_ONCE = 25;

type Outcome = ImportRow['outcome'];

/** Refused rows come first, since they are the ones to act on. */
const OUTCOMES: { outcome: Outcome; label: string }[] = [
  { outcome: 'refused', label: 'Refused' },
  { outcome: 'added', label: 'New' },
  { outcome: 'exists', label: 'Already members' },
];

function Row({ row }: { row: ImportRow }): ReactElement {
  const money = useMoney();
  return (
    <ListRow
      dense
      title={row.name || 'No name'}
      subtitle={[`Line ${row.line}`, row.phone, row.email].filter(Boolean).join(' · ')}
      trailing={
        row.outcome === 'added' &&
        row.credit_cents > 0 && (
          <Text variant="small" weight="bold" tone="primary" tabular>
            {money(row.credit_cents)}
          </Text>
        )
      }
    >
      {row.message && (
        <Text variant="small" tone={row.outcome === 'refused' ? 'danger' : 'default'}>
          {row.message}
        </Text>
      )}
    </ListRow>
  );
}

function Rows({ rows }: { rows: ImportRow[] }): ReactElement {
  const [count, setCount] = useState(ROWS_AT_ONCE);
  return (
    <View className="gap-2">
      {rows.slice(0, count).map((row) => (
        <Row key={row.line} row={row} />
      ))}
      {rows.length > count && (
        <Button label="Show more" variant="secondary" size="small" onPress={() => setCount(2 * count)} />
      )}
    </View>
  );
}

function useSummary(added: ImportRow[], isDone: boolean): ComponentProps<typeof Notice> {
  const money = useMoney();
  if (added.length === 0)
    return { title: 'Nobody to add', message: 'Members who are here already stay as they are.' };
  const cents = added.reduce((sum, row) => sum + row.credit_cents, 0);
  const members = countOf(added.length, 'member');
  const credit = cents > 0 ? `, with ${money(cents)} of credit` : '';
  return isDone
    ? {
        tone: 'success',
        title: `${members} added${credit}`,
        message: 'No mail was sent. Each opens their account with their e-mail and a one-time code.',
      }
    : { title: `${members} to add${credit}`, message: 'Nothing has changed yet.' };
}

export function ImportOutcomes({ report, isDone }: { report: ImportReport; isDone: boolean }): ReactElement {
  const [picked, setPicked] = useState<Outcome>();
  const rowsWith = (wanted: Outcome): ImportRow[] => report.rows.filter(({ outcome }) => outcome === wanted);
  const groups = OUTCOMES.map((group) => ({ ...group, rows: rowsWith(group.outcome) })).filter(
    ({ rows }) => rows.length > 0,
  );
  const shown = groups.find(({ outcome }) => outcome === picked) ?? groups[0];
  return (
    <>
      <Notice {...useSummary(rowsWith('added'), isDone)} />
      {report.ignored_columns.length > 0 && (
        <Text variant="small" tone="muted">
          Columns left out: {report.ignored_columns.join(', ')}.
        </Text>
      )}
      <ChipRow wrap>
        {groups.map(({ outcome, label, rows }) => (
          <Chip
            key={outcome}
            label={`${label} · ${rows.length}`}
            selected={outcome === shown?.outcome}
            onPress={() => setPicked(outcome)}
          />
        ))}
      </ChipRow>
      {shown && <Rows key={shown.outcome} rows={shown.rows} />}
    </>
  );
}
