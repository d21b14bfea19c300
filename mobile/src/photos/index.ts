export { PhotoField, PhotoPicker } from './PhotoField';
export { uploadPhoto } from './photos';
