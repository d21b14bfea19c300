export { forgetPhotosOf, removePhoto, requireOwnPhoto, storePhoto } from './library';
export { photosFeature } from './routes';
