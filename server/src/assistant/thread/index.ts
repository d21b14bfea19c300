export { answerChat } from './converse';
export { addDeskLine, clearThread, forgetChatOf, listThread } from './messages';
export { inTurn } from './turns';
