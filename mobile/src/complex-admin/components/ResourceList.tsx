import type { Court, Kiosk, ResourceType } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { invalidate } from '@/api';
import { Badge, Button, EmptyState, type IconName, ListRow, Screen } from '@/components/ui';

type Props<T> = {
  title: string;
  noun: ResourceType;
  icon: IconName;
  resources: T[];
  describe(resource: T): string;
  onEdit(resource?: T): void;
};

export function ResourceList<T extends Court | Kiosk>(props: Props<T>): ReactElement {
  const { title, noun, icon, resources, describe, onEdit } = props;
  return (
    <Screen
      title={title}
      backTo="/admin"
      onRefresh={() => invalidate('complex')}
      footer={<Button label={`Add a ${noun}`} icon="add" writes onPress={() => onEdit()} />}
    >
      {resources.length === 0 && (
        <EmptyState
          icon={icon}
          title={`No ${noun}s yet`}
          message="Add one, and members can book it at once."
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
            onPress={() => onEdit(resource)}
          />
        ))}
      </View>
    </Screen>
  );
}
