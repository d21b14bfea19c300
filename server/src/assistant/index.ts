export { createFact } from './facts';
export { assistantFeature } from './routes';
export { forgetChatOf } from './thread';
