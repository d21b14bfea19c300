import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { invalidateAll } from '@/api';
import { NoBookings, useBookings, useUpcomingBookings } from '@/bookings';
import { OpenChallenges } from '@/challenges';
import { Button, Icon, IconButton, Pressable, QueryState, Screen, SkeletonList, Text } from '@/components/ui';
import { useComplex } from '@/complex';
import { LatestEvents } from '@/events';
import { OpenGames } from '@/games';
import { ResultsToConfirm } from '@/matches';
import { OwedCard } from '@/money';
import { InboxButton } from '@/notifications';
import { FreeSoon } from './FreeSoon';
import { NextBooking } from './NextBooking';

export function HomeScreen(): ReactElement {
  const bookings = useBookings('upcoming');
  const upcoming = useUpcomingBookings();
  return (
    <Screen
      tab
      brand
      title={useComplex().name}
      onRefresh={invalidateAll}
      actions={
        <>
          <InboxButton />
          <IconButton
            icon="person-outline"
            label="Profile and settings"
            onPress={() => router.push('/settings')}
          />
        </>
      }
      header={
        <View className="gap-3">
          {upcoming?.[0] && <NextBooking booking={upcoming[0]} />}
          <Pressable
            role="button"
            onPress={() => router.push('/assistant')}
            className="min-h-12 flex-row items-center gap-2 rounded-control border border-white/15 bg-chrome-raised px-4 active:opacity-70"
          >
            <Icon name="sparkles" tone="gold" size={18} />
            <Text tone="muted" maxFontSizeMultiplier={1.3}>
              Ask the assistant
            </Text>
          </Pressable>
        </View>
      }
    >
      <FreeSoon />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="My bookings"
          icon="receipt-outline"
          size="small"
          variant="secondary"
          className="grow"
          onPress={() => router.push('/bookings')}
        />
        <Button
          label="Kiosks"
          icon="flame-outline"
          size="small"
          variant="secondary"
          className="grow"
          onPress={() => router.push('/kiosks')}
        />
      </View>
      <QueryState query={bookings} skeleton={<SkeletonList rows={1} />}>
        {() => upcoming?.length === 0 && <NoBookings />}
      </QueryState>
      <OwedCard />
      <ResultsToConfirm />
      <OpenGames busy={upcoming?.filter(({ sport }) => sport !== null)} />
      <OpenChallenges />
      <LatestEvents />
    </Screen>
  );
}
