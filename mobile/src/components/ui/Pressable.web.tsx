import type { ReactNode } from 'react';
import { Pressable as NativePressable } from 'react-native';
import { DOUBLE_TAP } from './double-tap';
import type { PressableProps } from './pressable-props';

const CONTROL = 'button, [data-press]';
const READS = { dataSet: { press: 'reads' } };
const WRITES = { dataSet: { press: 'writes' } };

// An unseen disc lies over the spot just tapped and takes the next tap, so plain <button>s are covered too.
const shield = document.createElement('div');
shield.style.cssText = `position: fixed; z-index: 99999; cursor: pointer; border-radius: 50%;
  padding: ${DOUBLE_TAP.radius}px; margin: -${DOUBLE_TAP.radius}px; touch-action: manipulation`;
let tapped: HTMLElement | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function keepShieldUp(): void {
  clearTimeout(timer);
  // A tap that waited behind a long render is delivered before the next frame.
  const own = setTimeout(
    () => requestAnimationFrame(() => timer === own && shield.remove()),
    DOUBLE_TAP.withinMs,
  );
  timer = own;
}

function raiseShield({ target, detail, clientX, clientY }: MouseEvent): void {
  const control = target instanceof Element && target.closest<HTMLElement>(CONTROL);
  // The keyboard's click has no detail.
  if (!control || detail === 0) return;
  tapped = control;
  Object.assign(shield.style, { left: `${clientX}px`, top: `${clientY}px` });
  document.body.append(shield);
  keepShieldUp();
}

function repeatIfHarmless({ clientX, clientY }: MouseEvent): void {
  const under = document.elementsFromPoint(clientX, clientY).find((element) => element !== shield);
  if (under?.closest(CONTROL) === tapped && tapped?.dataset.press !== 'writes') tapped?.click();
}

document.addEventListener('click', raiseShield, { capture: true });
shield.addEventListener('pointerdown', keepShieldUp);
shield.addEventListener('click', repeatIfHarmless);
// Keeps the focus in a field that the first tap opened.
shield.addEventListener('mousedown', (event) => event.preventDefault());
shield.addEventListener('wheel', () => shield.remove(), { passive: true });

/** What every control is built on: it ignores the second half of a double tap. */
export function Pressable({ writes, ...props }: PressableProps): ReactNode {
  return <NativePressable {...props} {...(writes ? WRITES : READS)} />;
}
