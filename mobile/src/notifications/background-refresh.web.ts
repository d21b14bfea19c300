/** A closed page has no reminders to refresh. */
export async function refreshInBackground(): Promise<void> {}
