export type Option = { value: string; title: string; subtitle: string; keywords?: string };

function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/_/g, ' ')
    .toLowerCase();
}

/** Every typed word must occur, whatever its case and accents. Matches in the title come first. */
export function searchOptions(options: Option[], typed: string): Option[] {
  const words = plain(typed).split(/\s+/);
  const matches = (text: string): boolean => words.every((word) => plain(text).includes(word));
  const byTitle = options.filter(({ title }) => matches(title));
  const byAnything = options.filter(({ title, subtitle, keywords = '' }) =>
    matches(`${title} ${subtitle} ${keywords}`),
  );
  return [...new Set([...byTitle, ...byAnything])];
}
