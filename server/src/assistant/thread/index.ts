export { answerChat } from './converse';
export { forgetChatOf } from './forget';
export { addDeskLine, clearThread, listThread } from './messages';
export { inTurn } from './turns';
