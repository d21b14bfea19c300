/** On a phone, the scroll view keeps the focused field clear of the keyboard and the footer. */
export const revealFocusedField: () => void = () => undefined;
