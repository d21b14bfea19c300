/**
 * A tap this soon after another, and this near it, is the second half of a double tap. It counts only on the
 * control that took the first half, and only if that control writes nothing. So it never presses what has just
 * appeared or slid under the finger, while a tap anywhere else never waits.
 */
export const DOUBLE_TAP = { withinMs: 500, radius: 32 };
