export { CurrencyField, TimeZoneField } from './components/RegionFields';
export { deviceRegion, useRegions } from './regions';
