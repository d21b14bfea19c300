import { chatText } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/api';
import { Chip, ChipRow, IconButton, TextField, useDiscardPrompt } from '@/components/ui';

type Props = { prompts: string[]; onSend(text: string): void };

export function Composer({ prompts, onSend }: Props): ReactElement {
  const [draft, setDraft] = useState('');
  const isOnline = useIsOnline();
  useDiscardPrompt(draft.trim() !== '');
  const message = chatText.safeParse(draft);
  const error = draft.trim() ? message.error?.issues[0]?.message : undefined;

  function send(): void {
    if (!message.success || !isOnline) return;
    onSend(message.data);
    setDraft('');
  }

  return (
    <View className="gap-2.5">
      {prompts.length > 0 && (
        <ChipRow key={prompts.join()}>
          {prompts.map((prompt) => (
            <Chip key={prompt} variant="tint" label={prompt} writes onPress={() => onSend(prompt)} />
          ))}
        </ChipRow>
      )}
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <TextField
            label="Message"
            hideLabel
            placeholder={isOnline ? 'Message' : 'Sending needs a connection'}
            value={draft}
            error={error}
            onChangeText={setDraft}
            onSubmitEditing={send}
            enterKeyHint="send"
            autoComplete="off"
            // react-native-web has no `submitBehavior`.
            blurOnSubmit={false}
          />
        </View>
        <View className="pt-1">
          <IconButton
            icon="arrow-up"
            variant="gold"
            label="Send"
            writes
            disabled={!message.success}
            onPress={send}
          />
        </View>
      </View>
    </View>
  );
}
