import type { Member } from '@sports-complex/contract';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Badge, ListRow } from '@/components/ui';

export function MemberBadges({ member, note }: { member: Member; note?: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {note && <Badge label={note} />}
      {member.role === 'staff' && <Badge label="Staff" tone="primary" />}
      {member.suspended && <Badge label="Suspended" tone="danger" />}
      {member.deletion_requested && <Badge label="Asked for deletion" tone="gold" />}
    </View>
  );
}

export function hasBadges({ role, suspended, deletion_requested }: Member): boolean {
  return role === 'staff' || suspended || deletion_requested;
}

type Props = { member: Member; note?: string } & Pick<
  ComponentProps<typeof ListRow>,
  'trailing' | 'variant' | 'onPress'
>;

export function MemberRow({ member, note, ...row }: Props): ReactElement {
  const { name, email, phone, number, photo_url } = member;
  return (
    <ListRow
      dense
      title={name}
      subtitle={[phone, email].filter(Boolean).join(' · ') || `Member no. ${number}`}
      subtitleLines={1}
      leading={<Avatar name={name} url={photo_url} />}
      {...row}
    >
      {(note !== undefined || hasBadges(member)) && <MemberBadges member={member} note={note} />}
    </ListRow>
  );
}
