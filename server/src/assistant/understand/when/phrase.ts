type Mark = 'DAY' | 'TIME' | 'PART' | 'LENGTH';
type Groups = (string | undefined)[];

/** Words of a message, by position; `to` is the first that is left out. */
export type Stretch = { from: number; to: number };

const compiled = new Map<string, RegExp>();

/** Matches whole words only. Words are lower case, so the upper-case marks can be matched too. */
function pattern(source: string): RegExp {
  const regex = compiled.get(source) ?? new RegExp(`(?<![\\w:])(?:${source})(?![\\w:])`, 'g');
  compiled.set(source, regex);
  return regex;
}

/**
 * The date grammar's working copy of a message, which knows the words that each of its letters came from.
 * Patterns are fixed strings, never a user's text.
 */
export class Phrase {
  text: string;
  private readonly origins: Stretch[] = [];

  constructor(words: readonly string[]) {
    this.text = words.join(' ');
    for (const [from, word] of words.entries()) {
      const origin = { from, to: from + 1 };
      for (let letter = 0; letter <= word.length; letter++) this.origins.push(origin);
    }
  }

  has(source: string): boolean {
    return this.text.search(pattern(source)) >= 0;
  }

  rewrite(source: string, replacement: string | ((groups: Groups) => string | null)): void {
    if (!this.has(source)) return;
    const edits = [...this.text.matchAll(pattern(source))].map((match) => ({
      match,
      next:
        typeof replacement === 'string'
          ? replacement.replace(/\$(\d)/g, (_, group) => match[Number(group)] ?? '')
          : replacement(match.slice(1)),
    }));
    for (const { match, next } of edits.reverse()) {
      if (next === null) continue;
      const { index, 0: old } = match;
      this.origins.splice(index, old.length, ...Array<Stretch>(next.length).fill(this.originOf(match)));
      this.text = this.text.slice(0, index) + next + this.text.slice(index + old.length);
    }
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

  /** What has been taken, and from which words. */
  marks(): (Stretch & { mark: Mark })[] {
    return [...this.text.matchAll(pattern('DAY|TIME|PART|LENGTH'))].map((match) => ({
      mark: match[0] as Mark,
      ...this.originOf(match),
    }));
  }

  private originOf({ index, 0: text }: RegExpExecArray): Stretch {
    return { from: this.origins[index]!.from, to: this.origins[index + text.length - 1]!.to };
  }
}
