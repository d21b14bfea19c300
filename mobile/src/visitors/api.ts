import { type Complex, complexRoutes } from '@sports-complex/contract';
import { call } from '@/api';

export function fetchPublicComplex(): Promise<Complex> {
  return call(complexRoutes.readAsVisitor);
}
