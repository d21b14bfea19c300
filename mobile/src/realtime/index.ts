export { connect, onReady, onServerMessage, sendMessage, useIsLive } from './socket';
