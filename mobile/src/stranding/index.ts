export { type Change, type StrandingPrompt, useStrandingPrompt } from './useStrandingPrompt';
