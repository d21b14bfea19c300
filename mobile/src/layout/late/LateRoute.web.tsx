import { useRoute } from '@react-navigation/native';
import { Redirect } from 'expo-router';
import { type ReactNode, createElement, use } from 'react';
import { View } from 'react-native';
import { QueryState } from '@/components/ui';
import { useIsStaff } from '@/session';
import { RouteFolder, useScript } from './scripts';

function Fetched({ path, forStaff }: { path: string; forStaff: boolean }): ReactNode {
  const script = useScript(forStaff ? 'staff' : 'member');
  const routes = script.data;
  if (!routes) {
    return (
      <View className="flex-1 items-center bg-white">
        <View className="w-full max-w-form p-5">
          <QueryState query={script}>{() => null}</QueryState>
        </View>
      </View>
    );
  }
  const file = routes.keys().includes(`${path}.tsx`) ? `${path}.tsx` : `${path}/_layout.tsx`;
  return <RouteFolder value={path}>{createElement(routes(file).default)}</RouteFolder>;
}

/** Stands in for each route that `bundling/late-routes.js` leaves out of the first script. */
export default function LateRoute(): ReactNode {
  const path = `${use(RouteFolder)}/${useRoute().name}`;
  const forStaff = path.split('/').includes('admin');
  return !useIsStaff() && forStaff ? <Redirect href="/" /> : <Fetched path={path} forStaff={forStaff} />;
}
