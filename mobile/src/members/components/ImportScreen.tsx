import { type ImportReport, MAX_IMPORT_ROWS, countOf } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { errorMessage } from '@/api';
import { Button, Notice, Screen, Text, TextField, goBack, useDiscardPrompt } from '@/components/ui';
import { pickFile } from '@/files';
import { useImportMembers, usePreviewImport } from '../hooks';
import { ImportOutcomes } from './ImportOutcomes';

const PASTE_BOX = { height: 160 };

function countAdded({ rows }: ImportReport): number {
  return rows.filter(({ outcome }) => outcome === 'added').length;
}

export function ImportScreen(): ReactElement {
  const [pasted, setPasted] = useState('');
  const preview = usePreviewImport();
  const run = useImportMembers();
  useDiscardPrompt(pasted.trim() !== '' && !run.isSuccess);

  async function chooseFile(): Promise<void> {
    const file = await pickFile();
    if (file) preview.mutate(file);
  }

  function startOver(): void {
    preview.reset();
    run.reset();
  }

  if (!preview.data) {
    const isReadingFile = preview.isPending && 'uri' in preview.variables;
    return (
      <Screen title="Import members" backTo="/admin/members">
        <Text tone="muted">
          The list needs a row of headings: Name (or First name and Last name), and any of E-mail, Phone and
          Credit. It can have {MAX_IMPORT_ROWS.toLocaleString('en')} rows. You see a preview before anyone is
          added.
        </Text>
        {preview.error && (
          <Notice tone="danger" title="That list can't be read" message={errorMessage(preview.error)} />
        )}
        <Button
          label="Choose a CSV file"
          icon="document-outline"
          writes
          loading={isReadingFile}
          onPress={chooseFile}
        />
        <TextField
          label="Or paste rows from a spreadsheet"
          placeholder={'Name, Phone, Credit\nAna Lima, 555 0100, 40'}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          style={PASTE_BOX}
          value={pasted}
          onChangeText={setPasted}
        />
        <Button
          label="Preview pasted rows"
          variant="secondary"
          writes
          disabled={pasted.trim() === ''}
          loading={preview.isPending && !isReadingFile}
          onPress={() => preview.mutate({ name: 'pasted.csv', text: pasted })}
        />
      </Screen>
    );
  }

  const list = preview.variables;
  const toAdd = countAdded(preview.data);
  return (
    <Screen
      title="Import members"
      backTo="/admin/members"
      footer={
        <>
          {run.error && <Notice tone="danger" message={errorMessage(run.error)} />}
          {run.data && <Button label="Done" onPress={() => goBack('/admin/members')} />}
          {!run.data && toAdd > 0 && (
            <Button
              label={`Add ${countOf(toAdd, 'member')}`}
              writes
              loading={run.isPending}
              onPress={() => run.mutate(list)}
            />
          )}
          <Button
            label="Use another list"
            variant="ghost"
            size="small"
            disabled={run.isPending}
            onPress={startOver}
          />
        </>
      }
    >
      <ImportOutcomes report={run.data ?? preview.data} isDone={run.isSuccess} />
    </Screen>
  );
}
