export { pickFile } from './pick-file';
export { saveFile } from './save-file';
export { shareText } from './share-text';
