/** Differs between any two builds of the app. The development server has none. */
export const RELEASE = document.documentElement.dataset.release;
