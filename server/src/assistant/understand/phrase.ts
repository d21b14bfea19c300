/** What replaces a phrase once it is read, so that the classifier sees a message's shape, not its values. */
type Mark = 'DAY' | 'TIME' | 'PART' | 'LENGTH' | 'SPORT' | 'COURT' | 'EVENT' | 'PEOPLE' | 'NUMBER' | 'SCORE';

type Groups = (string | undefined)[];

const compiled = new Map<string, RegExp>();

/** Matches whole words only. Normalised text is lower case, so the upper-case marks can be matched too. */
function pattern(source: string): RegExp {
  const regex = compiled.get(source) ?? new RegExp(`(?<![\\w:])(?:${source})(?![\\w:])`, 'g');
  compiled.set(source, regex);
  return regex;
}

/** Normalised text from which phrases are taken one by one. Patterns are fixed strings, never a user's text. */
export class Phrase {
  constructor(public text: string) {}

  has(source: string): boolean {
    return this.text.search(pattern(source)) >= 0;
  }

  rewrite(source: string, replacement: string | ((groups: Groups) => string | null)): void {
    const regex = pattern(source);
    this.text =
      typeof replacement === 'string'
        ? this.text.replace(regex, replacement)
        : this.text.replace(regex, (whole, ...rest) => replacement(rest.slice(0, -2)) ?? whole);
  }

  /** Reads each match and leaves `mark` in its place. A match that reads as null stays. */
  take<T>(source: string, mark: Mark, read: (groups: Groups) => T | null): T[] {
    const values: T[] = [];
    this.rewrite(source, (groups) => {
      const value = read(groups);
      if (value === null) return null;
      values.push(value);
      return mark;
    });
    return values;
  }
}
