import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServerAddress, useServerStatus, useToken } from '@/api';
import { DateStrip, useShownDate } from '@/availability';
import { Button, QueryState, Screen, useIsWide } from '@/components/ui';
import { ComplexProvider, useCatalog } from '@/complex';
import { CourtFilters, type Filters, OpenDay, TimeList, settleFilters } from '@/courts';
import { classes } from '@/lib/classes';
import { signUpThenOpen } from '@/session';
import { usePublicComplex, usePublicGrid } from '../hooks';
import { Contact } from './Contact';
import { Hours, Prices } from './Particulars';

const SIDE_WIDTH = 360;

function WaysIn(): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Button
        label="Sign in"
        variant="secondary"
        className="flex-1"
        onPress={() => router.push('/sign-in')}
      />
      <Button label="Sign up" className="flex-1" onPress={() => router.push('/sign-up')} />
    </View>
  );
}

function Visit(): ReactElement {
  const catalog = useCatalog();
  const isWide = useIsWide();
  const [date, setDate] = useShownDate('court');
  const query = usePublicGrid(date);
  const [chosen, setChosen] = useState<Filters>({ sport: null, range: null, minutes: null, covered: false });
  const choose = (changes: Partial<Filters>): void => setChosen((before) => ({ ...before, ...changes }));
  const { filters, options } = settleFilters(catalog, chosen, { view: 'times', date });
  const { range, ...wanted } = filters;

  return (
    <Screen
      tab
      brand
      wide={isWide}
      title={catalog.name}
      header={<DateStrip type="public" date={date} onChange={setDate} {...wanted} />}
      actions={
        isWide && (
          <View className="w-72">
            <WaysIn />
          </View>
        )
      }
      footer={!isWide && <WaysIn />}
      onRefresh={query.refetch}
    >
      <View className={classes('gap-5', isWide && 'flex-row gap-10')}>
        <View className={classes('-m-5', isWide && 'flex-1')}>
          {!isWide && <Contact className="px-5 pt-2" />}
          <CourtFilters filters={filters} options={options} onChange={choose} />
          <QueryState query={query}>
            {(grid) => (
              <OpenDay grid={grid} range={range} onAnyTime={() => choose({ range: null })}>
                {() => (
                  <View className="gap-5 px-5 pb-5 pt-1">
                    <TimeList
                      grid={grid}
                      filters={filters}
                      besideWidth={isWide ? SIDE_WIDTH : 0}
                      onPick={({ resource_id, starts_at, ends_at }) =>
                        signUpThenOpen(`/book?${new URLSearchParams({ resource_id, starts_at, ends_at })}`)
                      }
                    />
                  </View>
                )}
              </OpenDay>
            )}
          </QueryState>
        </View>
        <View className="gap-5" style={isWide && { width: SIDE_WIDTH }}>
          {isWide && <Contact />}
          <Prices />
          <Hours />
        </View>
      </View>
    </Screen>
  );
}

function Loader(): ReactElement {
  const status = useServerStatus().data;
  const complex = usePublicComplex();
  if (status?.complex_name === null) return <Redirect href="/set-up" />;
  if (status && complex.data) {
    return (
      <ComplexProvider complex={complex.data}>
        <Visit />
      </ComplexProvider>
    );
  }
  return (
    <Screen tab brand title={status?.complex_name ?? 'Welcome'} footer={<WaysIn />}>
      <QueryState query={complex}>{() => null}</QueryState>
    </Screen>
  );
}

/** What someone with no account sees: free times, prices, hours and how to find the complex. */
export function VisitScreen(): ReactElement {
  const [token, address] = [useToken(), useServerAddress()];
  const { bottom } = useSafeAreaInsets();
  if (token) return <Redirect href="/" />;
  // A phone is told its complex's address on Sign in.
  if (!address) return <Redirect href="/sign-in" />;
  return (
    // No tab bar keeps this screen clear of the home bar.
    <View className="flex-1 bg-white" style={{ paddingBottom: bottom }}>
      <Loader />
    </View>
  );
}
