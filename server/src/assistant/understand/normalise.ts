import shorthand from './shorthand.json' with { type: 'json' };

const LONG_FORMS = new Map(
  Object.entries(shorthand).flatMap(([long, shorts]) => shorts.map((short) => [short, long] as const)),
);

/** Lower case, with no accents or apostrophes, shorthand spelled out, and punctuation set apart from words. */
export function normalise(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/\bo\s?['’"`]?\s?clock/g, ' oclock')
    .replace(/\bwe['’`]d\b|\bwed(?= (?:like|love|prefer|rather|need|want|be)\b)/g, 'we would')
    .replace(/['’`]s(?= (?:rules|fee|entry|format|date|details)\b)/g, '')
    .replace(/['’`"]/g, '')
    .replace(/[-=]+>|→/g, ' to ')
    .replace(/[–—~]/g, '-')
    .replace(/(?<![a-z])([ap])\.m\b\.?/g, '$1m')
    .replace(
      /\b(mon|tues?|wed|thu|thurs?|fri|sat|sun|jan|feb|mar|apr|aug|sept?|oct|nov|dec)\.(?! ?(?:mon|tue|wed|thu|fri|sat|sun))/g,
      '$1 ',
    )
    .replace(/\bweek[- ]end/g, 'weekend')
    .replace(/\bwi[- ]fi\b/g, 'wifi')
    .replace(/\b(the|much|less|hot|strong|full|direct) sun\b/g, '$1 sunshine')
    .replace(/@/g, ' at ')
    .replace(/[&+]/g, ' and ')
    .replace(/\n|(?<=\w\s*)\p{Extended_Pictographic}/gu, '.')
    .replace(/(?<=[a-z]{3})-(?=[a-z])/g, (dash, index: number, whole: string) =>
      /(?:mon|tues?|wed|thu|thurs?|fri|sat|day)$/.test(whole.slice(0, index)) ? ` ${dash} ` : ' ',
    )
    .replace(/(?<=[a-z]{2})\/|\/(?=[a-z])/g, ' or ')
    .replace(/[^\p{L}\d\s.,;:!?/-]/gu, ' ')
    .replace(/[;!?]+|(?<!\d)[.,:]+|[.,:]+(?!\d)/g, (marks) => (/^[,:]/.test(marks) ? ' , ' : ' . '))
    .replace(/([a-z])\1{2,}/g, '$1$1')
    .replace(/(?<=[a-z]{3})(?=\d)|(?<=\d)(?=(?:pax|ppl|people)\b)/g, ' ')
    .replace(/[a-z\d]+/g, (word) => LONG_FORMS.get(word) ?? word)
    .replace(/\s+/g, ' ')
    .trim();
}

export function wordsOf(text: string): string[] {
  return text.match(/[\p{L}\d]+/gu) ?? [];
}

/** Rough, but the same for "rent", "rents", "rented" and "rental". */
export function stem(word: string): string {
  const singular = word.replace(/(?<=..)ies$/, 'y').replace(/(?<=..[^s])s$/, '');
  return singular
    .replace(/(?<=.{3})(?:ing|ed)$|(?<=.{4})al$/, '')
    .replace(/(?<=.{3})e$/, '')
    .replace(/(?<=..)(.)\1$/, '$1');
}
