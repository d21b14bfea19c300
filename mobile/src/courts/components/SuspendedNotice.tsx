import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';

export function SuspendedNotice(): ReactNode {
  return <Notice tone="warning" message="Your account is suspended, so you can't book. Ask at the desk." />;
}
