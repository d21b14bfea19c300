import type { ReactElement } from 'react';
import { invalidate } from '@/api';
import { toast } from '@/components/ui';
import { type Change, useStrandingPrompt } from '@/stranding';

type ComplexChange = {
  apply(change: Change<unknown>, success: string): Promise<void>;
  prompt: ReactElement;
};

/** For changes to the complex's details, hours, courts or kiosks. `onApplied` runs unless staff back out. */
export function useComplexChange(onApplied: () => void): ComplexChange {
  const { guard, prompt } = useStrandingPrompt();
  return {
    prompt,
    async apply(change, success) {
      if ((await guard(change)) === null) return;
      await invalidate('complex', 'availability');
      toast.success(success);
      onApplied();
    },
  };
}
