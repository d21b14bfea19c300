import {
  type Fact,
  type FactFields,
  type UnansweredQuestion,
  assistantRoutes,
  factFields,
} from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { call, useWrite } from '@/api';
import { Button, FormSheet, FormText, Notice, confirm, useZodForm } from '@/components/ui';

/** A fact to edit, or a question that a new one answers, or neither. */
export type FactSubject = { fact?: Fact; question?: UnansweredQuestion };

export function FactSheet({ fact, question, onClose }: FactSubject & { onClose(): void }): ReactElement {
  const form = useZodForm(factFields, fact ?? { topic: '', text: '' });
  const save = useWrite(
    (body: FactFields) =>
      fact
        ? call(assistantRoutes.updateFact, { params: { id: fact.id }, body })
        : call(assistantRoutes.createFact, { body: { ...body, question_id: question?.id } }),
    { outdates: ['facts'], silent: true, success: 'Fact saved', onSuccess: onClose },
  );
  const removal = useWrite((id: string) => call(assistantRoutes.removeFact, { params: { id } }), {
    outdates: ['facts'],
    success: 'Fact removed',
    onSuccess: onClose,
  });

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
      onSubmit={save.mutateAsync}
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
