import type { Member } from '@sports-complex/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Badge, ListRow } from '@/components/ui';

type Props = { member: Member; trailing?: ReactNode; onPress?: () => void };

export function MemberRow({ member, ...row }: Props): ReactElement {
  const { name, email, photo_url, role, suspended, deletion_requested } = member;
  return (
    <ListRow
      subtitleLines={row.onPress && 1}
      dense
      title={name}
      subtitle={email}
      leading={<Avatar name={name} url={photo_url} />}
      {...row}
    >
      {(role === 'staff' || suspended || deletion_requested) && (
        <View className="flex-row flex-wrap gap-1.5">
          {role === 'staff' && <Badge label="Staff" tone="primary" />}
          {suspended && <Badge label="Suspended" tone="danger" />}
          {deletion_requested && <Badge label="Asked for deletion" tone="gold" />}
        </View>
      )}
    </ListRow>
  );
}
