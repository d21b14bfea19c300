import { type Fact, type UnansweredQuestion, assistantRoutes, factFields } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { call, invalidate, useWrite } from '@/api';
import {
  Button,
  FormError,
  FormText,
  Notice,
  Sheet,
  confirm,
  submitForm,
  toast,
  useIsSubmitting,
  useZodForm,
} from '@/components/ui';

/** A fact to edit, or a question that a new one answers, or neither. */
export type FactSubject = { fact?: Fact; question?: UnansweredQuestion };

type Props = FactSubject & { open: boolean; onClose(): void };

export function FactSheet({ open, fact, question, onClose }: Props): ReactElement {
  const form = useZodForm(factFields, fact ?? { topic: '', text: '' });
  const saving = useIsSubmitting(form);
  const save = submitForm(form, async (body) => {
    await (fact
      ? call(assistantRoutes.updateFact, { params: { id: fact.id }, body })
      : call(assistantRoutes.createFact, { body: { ...body, question_id: question?.id } }));
    await invalidate('facts');
    toast.success('Fact saved');
    onClose();
  });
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
    <Sheet
      open={open}
      title={fact ? 'Edit fact' : 'New fact'}
      onClose={onClose}
      footer={<Button label="Save fact" writes loading={saving} onPress={save} />}
    >
      {!!asked && <Notice title="A member asked" message={asked} />}
      <FormText form={form} name="topic" label="Topic" hint="A word or two, such as Parking." />
      <FormText form={form} name="text" label="Answer" hint="Members read it as you write it." multiline />
      <FormError form={form} />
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
    </Sheet>
  );
}
