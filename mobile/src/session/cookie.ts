/** A phone keeps its token, and needs no cookie. */
export const useSessionCookie = (isDeviceLoaded: boolean): boolean => isDeviceLoaded;
