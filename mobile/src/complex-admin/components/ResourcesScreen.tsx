import type { Court, Kiosk, ResourceType } from '@sports-complex/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { invalidate } from '@/api';
import { Badge, Button, EmptyState, type IconName, ListRow, Screen } from '@/components/ui';

type Props<R> = {
  title: string;
  noun: ResourceType;
  icon: IconName;
  resources: R[];
  describe(resource: R): string;
  /** With no resource, it adds one. */
  renderSheet(props: { resource?: R; onClose(): void }): ReactNode;
  children?: ReactNode;
};

export function ResourcesScreen<R extends Court | Kiosk>(props: Props<R>): ReactElement {
  const { title, noun, icon, resources, describe, renderSheet, children } = props;
  const [edited, setEdited] = useState<{ resource?: R }>();
  return (
    <Screen
      title={title}
      backTo="/admin"
      onRefresh={() => invalidate('complex')}
      footer={<Button label={`Add a ${noun}`} icon="add" writes onPress={() => setEdited({})} />}
    >
      {children}
      {resources.length === 0 && (
        <EmptyState
          icon={icon}
          title={`No ${noun}s yet`}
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
      {edited && renderSheet({ ...edited, onClose: () => setEdited(undefined) })}
    </Screen>
  );
}
