import type { CodeDelivery } from '@sports-complex/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useWrite } from '@/api';
import { toast } from '@/components/ui';
import { requestCode } from './api';

export function useResendCode(): UseMutationResult<CodeDelivery, Error, string> {
  return useWrite(requestCode, {
    onSuccess: ({ sent, message }) =>
      sent ? toast.success('A new code is on its way') : toast.error(message),
  });
}
