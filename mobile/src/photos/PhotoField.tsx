import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { errorMessage, useWrite } from '@/api';
import { Avatar, Button, Field, Photo, Text } from '@/components/ui';
import { pickPhoto, uploadPhoto } from './photos';

type Props = {
  label: string;
  url: string | null;
  onChange: (url: string | null) => unknown;
  /** Shows the photo as this person's round avatar. */
  avatarOf?: string;
  error?: string;
};

/** Picks a photo, and reports the address that `keep` gives it. */
export function PhotoPicker({
  label,
  url,
  onChange,
  avatarOf,
  error,
  keep,
}: Props & { keep: (uri: string) => Promise<string> }): ReactNode {
  const [denied, setDenied] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const save = useWrite(keep, { silent: true });

  async function choose(): Promise<void> {
    const pick = await pickPhoto();
    setProblem(null);
    setDenied(pick.outcome === 'denied');
    if (pick.outcome === 'picked') onChange(await save.mutateAsync(pick.uri));
  }

  return (
    <Field label={label} error={problem ?? error}>
      {url && avatarOf === undefined ? <Photo url={url} label={label} /> : null}
      <View className="flex-row flex-wrap items-center gap-3">
        {avatarOf !== undefined && <Avatar name={avatarOf} url={url} size={56} />}
        {denied ? (
          <Text variant="small" tone="muted" className="flex-1">
            Photo access is off, so this step is skipped.
          </Text>
        ) : (
          <Button
            writes
            label={url ? 'Change photo' : 'Add a photo'}
            icon="image-outline"
            variant="secondary"
            size="small"
            loading={save.isPending}
            onPress={() => choose().catch((cause: unknown) => setProblem(errorMessage(cause)))}
          />
        )}
        {url ? (
          <Button
            writes
            label="Remove"
            accessibilityLabel="Remove photo"
            variant="ghost"
            size="small"
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
    </Field>
  );
}

export function PhotoField(props: Props): ReactNode {
  return <PhotoPicker {...props} keep={uploadPhoto} />;
}
