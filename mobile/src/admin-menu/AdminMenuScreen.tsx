import { countOf } from '@sports-complex/contract';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, ListRow, Screen, Section, useIsWide } from '@/components/ui';
import { useStepsLeft } from '@/first-day';
import { FIRST_DAY, PHONE_SECTIONS } from './menu';
import { useWaiting } from './useWaiting';

function PhoneMenu(): ReactElement {
  const waiting = useWaiting();
  const stepsLeft = useStepsLeft();
  return (
    <Screen tab title="Admin">
      {stepsLeft > 0 && (
        <ListRow
          variant="highlight"
          icon={FIRST_DAY.icon}
          title="Finish setting up"
          subtitle={`${countOf(stepsLeft, 'step')} left`}
          onPress={() => router.push(FIRST_DAY.href)}
        />
      )}
      {PHONE_SECTIONS.map(({ title, pages }) => (
        <Section key={title} title={title}>
          <View className="-m-1 flex-row flex-wrap">
            {pages.map(({ href, ...row }) => (
              <View key={href} className="w-full p-1 sm:w-1/2">
                <ListRow {...row} dense className="grow justify-center" onPress={() => router.push(href)}>
                  {waiting[href] ? <Badge tone="gold" label={`${waiting[href]} waiting`} /> : null}
                </ListRow>
              </View>
            ))}
          </View>
        </Section>
      ))}
    </Screen>
  );
}

/** A wide screen has the side menu instead, and opens on the desk. */
export function AdminMenuScreen(): ReactElement {
  return useIsWide() ? <Redirect href="/admin/desk" /> : <PhoneMenu />;
}
