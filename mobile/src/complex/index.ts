export { ComplexProvider, useCalendar, useComplex, useComplexQuery, useMoney, useToday } from './context';
