export {
  ComplexProvider,
  useCalendar,
  useCatalog,
  useComplex,
  useComplexQuery,
  useMoney,
  useToday,
} from './context';
