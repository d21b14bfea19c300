import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Animated } from 'react-native';
import { queryClient } from '@/api';

configure({ asyncUtilTimeout: 10_000 });

// Replies arrive between a test's steps, where React would otherwise warn about each one.
notifyManager.setNotifyFunction((notify) => void act(notify));

// A toast's slide would do the same with each frame, so it arrives at once.
Object.assign(Animated, {
  spring: (value: Animated.Value, { toValue }: { toValue: number }) => ({
    start: () => value.setValue(toValue),
  }),
});

beforeEach(async () => {
  jest.clearAllMocks();
  const granted = { granted: true, status: 'granted' } as Notifications.NotificationPermissionsStatus;
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(granted);
  jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValue(granted);
  // Otherwise the timers that expire the cache keep Jest from ending.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

afterEach(() => {
  cleanup();
  queryClient.clear();
});

// A phone ends the app's timers with its process: the cache's next save, a socket's next try. Jest doesn't.
const timers: NodeJS.Timeout[] = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(start, _, parameters) {
    const timer = Reflect.apply(start, globalThis, parameters);
    timers.push(timer);
    return timer;
  },
});
afterAll(() => timers.forEach(clearTimeout));
