import { type Fact, type FactFields, factFields, topicOf } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { Button, FormSheet, FormText, Notice, changesIn, confirm, useZodForm } from '@/components/ui';
import { useAddFact, useChangeFact, useRemoveFact } from '../hooks';

/** A fact to edit, or a question that a new one answers, or neither. */
type Props = { fact?: Fact; question?: { id: string; text: string }; onClose(): void };

export function FactSheet({ fact, question, onClose }: Props): ReactElement {
  const form = useZodForm(factFields, fact ?? { topic: question ? topicOf(question.text) : '', text: '' });
  const adding = useAddFact({ silent: true });
  const changing = useChangeFact();
  const removal = useRemoveFact(onClose);

  async function save(fields: FactFields): Promise<void> {
    if (fact) await changing.mutateAsync({ id: fact.id, changes: changesIn(form, fields) });
    else await adding.mutateAsync({ ...fields, question_id: question?.id });
    onClose();
  }

  async function remove({ id, topic }: Fact): Promise<void> {
    if (await confirm({ title: `Remove "${topic}"?`, confirmLabel: 'Remove', destructive: true }))
      removal.mutate(id);
  }

  const asked = question?.text ?? fact?.question;
  return (
    <FormSheet
      form={form}
      title={fact ? 'Edit fact' : 'New fact'}
      onClose={onClose}
      submitLabel="Save fact"
      onSubmit={save}
    >
      {!!asked && <Notice title="A member asked" message={asked} />}
      <FormText form={form} name="topic" label="Topic" hint="A word or two, such as Parking." />
      <FormText form={form} name="text" label="Answer" hint="Members read it as you write it." multiline />
      {fact && (
        <Button
          variant="ghost"
          size="small"
          icon="trash-outline"
          label="Remove fact"
          writes
          loading={removal.isPending}
          onPress={() => remove(fact)}
        />
      )}
    </FormSheet>
  );
}
