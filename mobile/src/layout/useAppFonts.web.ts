// The build writes cut-down fonts into the page. The development server has only the phones' whole files.
if (__DEV__) {
  void Promise.all([import('expo-font'), import('./font-files')]).then(([{ loadAsync }, { FONT_FILES }]) =>
    loadAsync(FONT_FILES),
  );
}

/** A browser swaps fonts in as they arrive, so it need not wait. */
export const useAppFonts = (): boolean => true;
