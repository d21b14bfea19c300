import { type MemberDetail, countOf, formatDateWithYear } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCalendar } from '@/complex';
import { Avatar, Card, Icon, IconButton, type IconName, Text } from '@/components/ui';
import { useUpdateMember } from '../hooks';
import { MemberBadges, hasBadges } from './MemberRow';
import { MemberSheet } from './MemberSheet';

function Fact({
  icon,
  value,
  absent,
}: {
  icon: IconName;
  value: string | null;
  absent: string;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon name={icon} size={18} tone="muted" />
      <Text variant="small" tone={value ? 'default' : 'muted'} selectable className="flex-1">
        {value ?? absent}
      </Text>
    </View>
  );
}

export function MemberCard({ member }: { member: MemberDetail }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const calendar = useCalendar();
  const update = useUpdateMember(member.id, { silent: true });
  const close = (): void => setIsEditing(false);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={member.name} url={member.photo_url} size={52} />
        <View className="flex-1">
          <Text variant="heading">{member.name}</Text>
          <Text variant="small" tone="muted">
            No. {member.number} · since {formatDateWithYear(calendar.dateOf(member.created_at))}
          </Text>
        </View>
        <IconButton
          icon="create-outline"
          label="Edit name, e-mail or phone"
          writes
          onPress={() => setIsEditing(true)}
        />
      </View>
      {hasBadges(member) && <MemberBadges member={member} />}
      <View className="gap-2">
        <Fact icon="call-outline" value={member.phone} absent="No phone" />
        <Fact icon="mail-outline" value={member.email} absent="No e-mail" />
        <Fact
          icon="walk-outline"
          value={member.no_shows > 0 ? countOf(member.no_shows, 'no-show') : null}
          absent="Never a no-show"
        />
      </View>
      {isEditing && (
        <MemberSheet
          member={member}
          onSave={(_, changes) => update.mutateAsync(changes).then(close)}
          onClose={close}
        />
      )}
    </Card>
  );
}
