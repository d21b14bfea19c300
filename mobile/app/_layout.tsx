import '../global.css';

export { CrashScreen as ErrorBoundary, RootLayout as default } from '@/layout';
