import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';

export function SuspendedNotice(): ReactElement {
  return (
    <Notice
      tone="warning"
      title="Your account is suspended"
      message="You can't book or join games. Ask at the desk."
    />
  );
}
