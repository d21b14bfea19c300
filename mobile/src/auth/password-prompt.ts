import { create } from 'zustand';

/** Why a member who has just signed in by code is asked for a password, if they are. */
export const usePasswordPrompt = create<{ reason: 'cleared' | 'offer' | null }>(() => ({ reason: null }));
