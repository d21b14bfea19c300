import { type Href, router } from 'expo-router';

/** From a screen that lies over the tabs, `router.navigate` would stack a second set of them. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
