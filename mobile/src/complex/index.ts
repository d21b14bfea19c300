export {
  ComplexProvider,
  useCalendar,
  useCatalog,
  useComplex,
  useComplexQuery,
  useMoney,
  useToday,
} from './context';
export { type PriceGroup, describeRowTime, nameCourts, priceGroupsOf } from './price-groups';
