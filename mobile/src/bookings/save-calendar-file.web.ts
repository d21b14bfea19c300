export async function saveCalendarFile({ filename, ics }: { filename: string; ics: string }): Promise<void> {
  const href = `data:text/calendar;charset=utf-8,${encodeURIComponent(ics)}`;
  Object.assign(document.createElement('a'), { href, download: filename }).click();
}
