import {
  type Calendar,
  type Catalog,
  type Complex,
  calendarFromOffsets,
  catalogOf,
  complexRoutes,
  formatMoney,
} from '@sports-complex/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { type ReactNode, createContext, use, useMemo } from 'react';
import { call, useNow } from '@/api';

type Loaded = { complex: Complex; catalog: Catalog; money: (cents: number) => string };

const ComplexContext = createContext<Loaded | null>(null);

export function useComplexQuery(): UseQueryResult<Complex> {
  return useQuery({ queryKey: ['complex'], queryFn: () => call(complexRoutes.read) });
}

export function ComplexProvider({ complex, children }: { complex: Complex; children: ReactNode }): ReactNode {
  const loaded = useMemo(
    () => ({
      complex,
      catalog: catalogOf(complex, calendarFromOffsets(complex.utc_offsets)),
      money: (cents: number) => formatMoney(cents, complex.currency),
    }),
    [complex],
  );
  return <ComplexContext value={loaded}>{children}</ComplexContext>;
}

function useLoaded(): Loaded {
  const loaded = use(ComplexContext);
  if (!loaded) throw new Error('The complex is known only under a ComplexProvider');
  return loaded;
}

export function useComplex(): Complex {
  return useLoaded().complex;
}

/** The complex in the form that offers, quotes and slots are worked out from. */
export function useCatalog(): Catalog {
  return useLoaded().catalog;
}

export function useCalendar(): Calendar {
  return useCatalog().calendar;
}

export function useMoney(): (cents: number) => string {
  return useLoaded().money;
}

export function useToday(): string {
  return useCalendar().dateOf(useNow());
}
