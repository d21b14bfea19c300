import { phoneNumber } from '@sports-complex/contract';
import { z } from 'zod';

/** A field left empty is no number. */
export const optionalPhone = z
  .string()
  .transform((typed) => typed.trim() || null)
  .pipe(phoneNumber.nullable());
