import type { ReactElement } from 'react';
import { invalidate } from '@/api';
import { toast } from '@/components/ui';
import { type Change, useStrandingPrompt } from '@/stranding';

type ComplexChange<Saved> = {
  apply(change: Change<Saved>, success: string): Promise<void>;
  prompt: ReactElement;
};

/** For changes to anything in the catalog. `onApplied` runs unless staff back out. */
export function useComplexChange<Saved>(onApplied?: (saved: Saved) => void): ComplexChange<Saved> {
  const { guard, prompt } = useStrandingPrompt();
  return {
    prompt,
    async apply(change, success) {
      const saved = await guard(change);
      if (saved === null) return;
      void invalidate('availability');
      await invalidate('complex');
      toast.success(success);
      onApplied?.(saved);
    },
  };
}
