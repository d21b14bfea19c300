export { createFact, createFacts } from './facts';
export { assistantFeature } from './routes';
export { addDeskLine, forgetChatOf } from './thread';
