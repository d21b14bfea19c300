export { CurrencyField, TimeZoneField } from './components/RegionFields';
export { regionOf, useRegions } from './regions';
