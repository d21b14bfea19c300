export { acceptOrder } from './accept';
export { announceCells, announceEffectOf, announceVacated } from './announce';
export { findFreePlaces, nearestFreePlaces } from './free-places';
export { readCourtGrid, readKioskGrid } from './grids';
export { type Occupancy, type Occupant, loadOccupancy, loadSurroundings } from './occupancy';
export { availabilityFeature } from './routes';
