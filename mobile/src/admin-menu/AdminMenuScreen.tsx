import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PagedQuery } from '@/api';
import { useComplex } from '@/complex';
import { Badge, Button, ListRow, Notice, Screen, Section } from '@/components/ui';
import { useDeletionQueue } from '@/deletion';
import { useDisputes } from '@/matches';
import { MENU } from './menu';

function waitingIn({ data, hasNextPage }: PagedQuery<unknown>): ReactNode {
  return data?.length ? (
    <Badge tone="gold" label={`${data.length}${hasNextPage ? '+' : ''} waiting`} />
  ) : null;
}

function FirstSteps(): ReactNode {
  const { courts, hours } = useComplex();
  const hasCourt = courts.some(({ active }) => active);
  if (hasCourt && hours.length > 0) return null;
  return (
    <Notice tone="warning" title="No court can be booked yet">
      {!hasCourt && <Button label="Add a court" size="small" onPress={() => router.push('/admin/courts')} />}
      {hours.length === 0 && (
        <Button label="Set opening hours" size="small" onPress={() => router.push('/admin/hours')} />
      )}
    </Notice>
  );
}

export function AdminMenuScreen(): ReactNode {
  const waiting: Record<string, ReactNode> = {
    '/admin/disputes': waitingIn(useDisputes()),
    '/admin/deletions': waitingIn(useDeletionQueue()),
  };
  return (
    <Screen tab title="Admin">
      <FirstSteps />
      {Object.entries(MENU).map(([title, entries]) => (
        <Section key={title} title={title}>
          <View className="-m-1 flex-row flex-wrap">
            {entries.map(({ href, ...row }) => (
              <View key={href} className="w-full p-1 sm:w-1/2">
                <ListRow {...row} dense className="grow justify-center" onPress={() => router.push(href)}>
                  {waiting[href]}
                </ListRow>
              </View>
            ))}
          </View>
        </Section>
      ))}
    </Screen>
  );
}
