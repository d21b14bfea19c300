export { type Encoder, type Meaning, loadEncoder } from './encoder';
export { obtainEncoder } from './files';
export { DIMENSIONS, type Vector, blend, similarity, weightedSum } from './vectors';
