import type { EventPhoto, ListedEvent } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, LoadMore, Photo, QueryState, Section, Skeleton, Text, confirm } from '@/components/ui';
import { PhotoField } from '@/photos';
import { useMayTakePart } from '@/players';
import { useIsStaff, useMe } from '@/session';
import { useAddPhoto, useEventPhotos, useRemovePhoto } from '../hooks';

function AlbumPhoto({ photo, removable }: { photo: EventPhoto; removable: boolean }): ReactElement {
  const remove = useRemovePhoto();

  async function askToRemove(): Promise<void> {
    if (await confirm({ title: 'Remove this photo?', confirmLabel: 'Remove', destructive: true }))
      remove.mutate(photo.id);
  }

  return (
    <View className="gap-2">
      <Photo url={photo.url} label={`Photo by ${photo.user_name}`} />
      <View className="flex-row items-center gap-3">
        <Text variant="small" tone="muted" className="flex-1">
          By {photo.user_name}
        </Text>
        {removable && <IconButton icon="trash-outline" label="Remove photo" writes onPress={askToRemove} />}
      </View>
    </View>
  );
}

export function EventAlbum({ event }: { event: ListedEvent }): ReactElement {
  const me = useMe();
  const isStaff = useIsStaff();
  const photos = useEventPhotos(event.id);
  const add = useAddPhoto(event.id);
  const canAdd = useMayTakePart() && (isStaff || event.my_registration?.status === 'confirmed');
  return (
    <Section title="Photos">
      <QueryState query={photos} skeleton={<Skeleton className="h-12" />}>
        {(items) =>
          items.length === 0 ? (
            <Text tone="muted">No photos yet. Anyone who is registered can add some.</Text>
          ) : (
            items.map((photo) => (
              <AlbumPhoto key={photo.id} photo={photo} removable={isStaff || photo.user_id === me.id} />
            ))
          )
        }
      </QueryState>
      <LoadMore query={photos} />
      {canAdd && <PhotoField label="Share yours" url={null} onChange={(url) => url && add.mutate(url)} />}
    </Section>
  );
}
