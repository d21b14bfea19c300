import { FACT_LIMIT_MESSAGE, MAX_FACTS, countOf, factRoutes, splitIntoFacts } from '@sports-complex/contract';
import { type ReactElement, useEffect, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import {
  Button,
  Card,
  FormError,
  FormText,
  Screen,
  Text,
  TextField,
  goBack,
  submitForm,
  useDiscardPrompt,
  useZodForm,
} from '@/components/ui';
import { useAddFacts } from '../hooks';

const FACTS_PAGE = '/admin/facts';

export function PasteFactsScreen(): ReactElement {
  const [page, setPage] = useState('');
  const [problem, setProblem] = useState<string>();
  const form = useZodForm(factRoutes.createMany.body, { items: [] });
  const { fields, replace, remove } = useFieldArray({ control: form.control, name: 'items' });
  const adding = useAddFacts();
  useDiscardPrompt(page.trim() !== '' && !adding.isSuccess);
  useEffect(() => {
    if (adding.isSuccess) goBack(FACTS_PAGE);
  }, [adding.isSuccess]);

  function split(): void {
    const facts = splitIntoFacts(page);
    if (facts.length === 0) return setProblem('Paste questions with their answers, or rules in sentences.');
    if (facts.length > MAX_FACTS) return setProblem(`That is ${facts.length} facts. ${FACT_LIMIT_MESSAGE}`);
    setProblem(undefined);
    replace(facts);
  }

  if (fields.length === 0) {
    return (
      <Screen
        title="Paste a page"
        backTo={FACTS_PAGE}
        footer={<Button label="Split into facts" onPress={split} />}
      >
        <TextField
          label="Your FAQ or house rules"
          hint="You check each fact before it is saved."
          multiline
          value={page}
          error={problem}
          onChangeText={setPage}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Check the facts"
      backTo={FACTS_PAGE}
      footer={
        <>
          <FormError form={form} />
          <Button
            label={`Save ${countOf(fields.length, 'fact')}`}
            writes
            loading={adding.isPending}
            onPress={submitForm(form, ({ items }) => adding.mutateAsync(items))}
          />
        </>
      }
    >
      <Text variant="small" tone="muted">
        Leave out hours, court prices and booking rules: the assistant reads those from your settings.
      </Text>
      {fields.map(({ id, topic }, index) => (
        <Card key={id} accessibilityLabel={`Fact ${index + 1}`}>
          <FormText form={form} name={`items.${index}.topic`} label="Topic" />
          <FormText form={form} name={`items.${index}.text`} label="Answer" multiline />
          <Button
            variant="ghost"
            size="small"
            label="Leave out"
            accessibilityLabel={`Leave out ${topic}`}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      <Button variant="secondary" size="small" label="Back to the pasted text" onPress={() => replace([])} />
    </Screen>
  );
}
