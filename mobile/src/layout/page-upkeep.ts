/** A phone's app is installed, and its store updates it. */
export const usePageUpkeep: () => void = () => undefined;
