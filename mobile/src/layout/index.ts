export { AdminLayout } from './AdminLayout';
export { AppLayout } from './AppLayout';
export { CrashScreen, NotFoundScreen } from './DeadEnds';
export { RootLayout } from './RootLayout';
export { TabsLayout } from './TabsLayout';
