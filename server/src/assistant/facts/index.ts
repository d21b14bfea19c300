export { createFact, createFacts, forgetQuestionsOf, listFacts, removeFact, updateFact } from './facts';
