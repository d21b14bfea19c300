export { createFact, listFacts, removeFact, updateFact } from './facts';
export { forgetQuestionsOf, listUnanswered, recordUnanswered, takeQuestion } from './unanswered';
