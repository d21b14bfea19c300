import { type ReactNode, createContext, use } from 'react';
import { colors } from '@/theme';

const DarkContext = createContext(false);

/** Tells the kit what it is drawn on. */
export function Surface({ dark = false, children }: { dark?: boolean; children: ReactNode }): ReactNode {
  return <DarkContext value={dark}>{children}</DarkContext>;
}

export function useIsDark(): boolean {
  return use(DarkContext);
}

const TONES = {
  default: { light: colors.ink, dark: colors.white },
  muted: { light: colors.muted, dark: colors.mist },
  primary: { light: colors.primary, dark: colors.gold },
  gold: { light: colors['gold-ink'], dark: colors.gold },
  danger: { light: colors.danger, dark: colors['danger-light'] },
  success: { light: colors.success, dark: colors['success-light'] },
  warning: { light: colors['gold-ink'], dark: colors['gold-outline'] },
  inverse: { light: colors.white, dark: colors.white },
  ink: { light: colors.ink, dark: colors.ink },
};

export type Tone = keyof typeof TONES;

export function useToneColor(tone: Tone): string {
  return TONES[tone][useIsDark() ? 'dark' : 'light'];
}
