import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { invalidate } from '@/api';
import { Badge, Button, EmptyState, type IconName, ListRow, Screen } from '@/components/ui';
import { type ResourceEditing, type ResourceFields, ResourceSheet } from './ResourceSheet';

type Props<Fields extends ResourceFields> = ResourceEditing<Fields> & {
  title: string;
  icon: IconName;
  resources: (Fields & { id: string })[];
  describe(resource: Fields): string;
};

export function ResourcesScreen<Fields extends ResourceFields>(props: Props<Fields>): ReactElement {
  const { title, icon, resources, describe, ...editing } = props;
  const [edited, setEdited] = useState<{ resource?: Fields & { id: string } }>();
  return (
    <Screen
      title={title}
      backTo="/admin"
      onRefresh={() => invalidate('complex')}
      footer={<Button label={`Add a ${editing.noun}`} icon="add" writes onPress={() => setEdited({})} />}
    >
      {resources.length === 0 && (
        <EmptyState
          icon={icon}
          title={`No ${editing.noun}s yet`}
          message="Add one, and members can book it whenever the complex is open."
        />
      )}
      <View className="gap-2.5">
        {resources.map((resource) => (
          <ListRow
            key={resource.id}
            icon={icon}
            title={resource.name}
            subtitle={describe(resource)}
            trailing={resource.active ? undefined : <Badge label="Off" />}
            onPress={() => setEdited({ resource })}
          />
        ))}
      </View>
      {edited && <ResourceSheet {...editing} {...edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
