export { answerChat } from './converse';
export { clearThread, forgetChatOf, listThread } from './messages';
export { inTurn } from './turns';
