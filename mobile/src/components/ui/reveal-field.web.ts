/** Focus alone scrolls only as far as the field, and leaves its error behind the footer. */
export function revealFocusedField(): void {
  requestAnimationFrame(() =>
    document.querySelector(':is(input, textarea):focus')?.scrollIntoView({ block: 'center' }),
  );
}
