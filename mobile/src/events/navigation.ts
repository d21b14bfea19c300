import { router } from 'expo-router';

export function openEvent(id: string): void {
  router.push(`/events/${id}`);
}

export function manageEvent(id: string): void {
  router.push(`/admin/events/${id}`);
}
