export { knownCurrency, knownTimeZone, utcOffsetsAround } from './calendar';
export { type Catalog, type Resource, catalogChanged, catalogIn, readCatalog } from './catalog';
