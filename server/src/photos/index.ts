export { forgetPhotosOf, removePhoto, requireOwnPhoto, storePhoto } from './library';
export { orphanSweep } from './orphans';
export { photosFeature } from './routes';
