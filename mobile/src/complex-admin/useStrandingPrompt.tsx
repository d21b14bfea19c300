export { type Change, type StrandingPrompt, useStrandingPrompt } from '@/stranding';
