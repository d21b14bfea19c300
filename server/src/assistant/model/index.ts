export { replyWithModel } from './reply';
