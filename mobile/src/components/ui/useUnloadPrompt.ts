/** A phone has no page to reload or close. */
export const useUnloadPrompt: (asks: boolean) => void = () => undefined;
