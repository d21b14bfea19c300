export { DIMENSIONS, type Encoder, type Meaning, type Vector, loadEncoder, similarity } from './encoder';
export { obtainEncoder } from './files';
