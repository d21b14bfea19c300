// A phone woken in the background loads no route, so its task is defined here.
import './src/notifications/background-refresh';
import 'expo-router/entry';
