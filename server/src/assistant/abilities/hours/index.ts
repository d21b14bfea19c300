import { WEEKDAY_NAMES, bookableDates, formatNames, hoursOn } from '@sports-complex/contract';
import type { Ability, Answer, Context, Desk } from '../../ability';
import { closuresOn } from '../../answer/closures';
import { courtsFor, courtsOf } from '../../details/places';
import { datesAfter } from '../../details/times';
import { inFocus, lastRequest } from '../../dialogue/memory';
import { type RequestOf, request } from '../../request';
import { names, namesOnly, says } from '../../understand';
import { deskCard } from '../../wording/cards';
import { bullets, capitalised, daysPhrase, namesOf, sentences, sportName } from '../../wording/phrases';
import { facility, isAboutSomethingElse } from '../facility';
import { noSuchSport } from '../find-court';

type Question = RequestOf<'hours'>;

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
const MAX_DAYS_WORDED = 3;
const DAYS_SEARCHED = 31;

function wordWeek({ catalog }: Context): string {
  const runs: { days: string[]; hours: string }[] = [];
  for (const weekday of MONDAY_FIRST) {
    const day = catalog.hours.find((one) => one.weekday === weekday);
    const hours = day ? `open ${day.opens}–${day.closes}` : 'closed';
    if (runs.at(-1)?.hours !== hours) runs.push({ days: [], hours });
    runs.at(-1)!.days.push(WEEKDAY_NAMES[weekday]!);
  }
  if (runs.length === 1) return `We're ${runs[0]!.hours} every day.`;
  return `Opening hours:${bullets(runs.map(({ days, hours }) => `${days.length > 2 ? `${days[0]} to ${days.at(-1)}` : formatNames(days)}: ${hours}`))}`;
}

/** A block beats the weekly hours. */
async function wordDay(
  desk: Desk,
  question: Question,
  date: string,
): Promise<{ text: string; isOpen: boolean | undefined }> {
  const day = hoursOn(desk.catalog, date);
  const when = daysPhrase(desk, [date]);
  if (!day)
    return {
      text: `We're closed ${when}, as on all ${WEEKDAY_NAMES[new Date(date).getUTCDay()]}s.`,
      isOpen: false,
    };
  const courts = courtsFor(desk, question);
  const closures = await closuresOn(desk, date, courts);
  const closed = sentences(...closures.map(({ sentence }) => sentence));
  const whole = closures.find(({ isWhole }) => isWhole);
  const isNarrowed = question.sport ?? question.resource_ids;
  if (whole && (whole.isAllDay || isNarrowed))
    return { text: closed, isOpen: whole.isAllDay ? false : undefined };
  const subject =
    isNarrowed && closures.length === 0
      ? `${capitalised(namesOf(courts))} ${courts.length > 1 ? 'are' : 'is'}`
      : "We're";
  const open =
    question.asks === 'closing'
      ? `We close at ${day.closes} ${when}, having opened at ${day.opens}.`
      : `${subject} open ${day.opens}–${day.closes} ${when}.`;
  return {
    text: sentences(open, (question.asks !== 'closing' || whole) && closed),
    isOpen: whole || (closures.length > 0 && question.asks === 'closed') ? undefined : true,
  };
}

async function answerWeek(desk: Desk, question: Question): Promise<Answer> {
  const isHoliday = question.asks === 'holiday' || question.asks === 'closed';
  const dates =
    question.dates.length > 0
      ? question.dates
      : bookableDates(desk.catalog, desk.now).slice(0, isHoliday ? DAYS_SEARCHED : 1);
  const closures = await Promise.all(dates.map((date) => closuresOn(desk, date, courtsFor(desk, question))));
  const closed = closures.flatMap((ofDay, index) =>
    ofDay.filter(({ isWhole }) => isWhole || (index === 0 && question.asks === 'closed')),
  );
  const notes = sentences(...closed.slice(0, MAX_DAYS_WORDED).map(({ sentence }) => sentence));
  if (question.asks !== 'holiday') return { text: [wordWeek(desk), notes].filter(Boolean).join('\n') };
  return {
    text: sentences(
      notes,
      `I don't know the hours on ${notes ? 'other ' : ''}holidays, but the desk will.`,
      !notes && `\n${wordWeek(desk)}`,
    ),
    cards: [deskCard(desk)],
  };
}

export const hours: Ability<'hours'> = {
  purpose: 'Opening hours, and which courts are closed and why.',
  thread: 'hours',
  follows: (clause) => namesOnly(clause, 'day') && !clause.when.time,

  read(clause, reading) {
    const { memory } = reading;
    const isHoliday = says(clause, 'holiday');
    const written =
      isHoliday && clause.fact.verdict === 'sure' && !names(clause, 'day')
        ? clause.fact.ids
        : clause.datedFactIds;
    if (written.length > 0) return request('facility', { fact_ids: written });
    if (!isHoliday && !says(clause, 'closed') && isAboutSomethingElse(clause))
      return facility.read(clause, { ...reading, before: undefined });
    const last = clause.words.includes('hours')
      ? undefined
      : (lastRequest(memory, 'hours', 1) ?? lastRequest(memory, 'find_court', 1));
    const courts =
      names(clause, 'sport', 'court') || !last || (last.intent !== 'hours' && !says(clause, 'closed', 'same'))
        ? courtsOf(clause, reading)
        : last;
    const dates = datesAfter(
      clause,
      isHoliday ? [] : (last?.dates ?? (says(clause, 'that_day') ? (inFocus(memory, 'dates') ?? []) : [])),
    );
    return request('hours', {
      sport: courts.sport,
      resource_ids: courts.resource_ids,
      dates: dates.length === 0 && (courts.sport || courts.resource_ids) ? [reading.today] : dates,
      asks:
        isHoliday && dates.length === 0
          ? 'holiday'
          : says(clause, 'closed')
            ? 'closed'
            : says(clause, 'closing')
              ? 'closing'
              : clause.when.time || says(clause, 'now')
                ? 'moment'
                : null,
    });
  },

  async answer(desk, question) {
    const { dates, sport, asks } = question;
    const rest = {
      prompts: ['Find a court', 'Prices'],
      focus: { dates: dates.length > 0 ? dates : undefined, sport: sport ?? undefined },
    };
    if (desk.catalog.hours.length === 0)
      return { text: 'No opening hours are set yet.', cards: [deskCard(desk)] };
    if (sport && courtsFor(desk, question).length === 0) return noSuchSport(desk, sportName(sport));
    if (dates.length === 0 || dates.length > MAX_DAYS_WORDED)
      return { ...(await answerWeek(desk, question)), ...rest };
    const days = await Promise.all(dates.map((date) => wordDay(desk, question, date)));
    const [isOpen, ...differing] = new Set(days.map((day) => day.isOpen));
    const isClear = isOpen !== undefined && differing.length === 0 && asks !== 'closing' && asks !== 'moment';
    return {
      text: sentences(...days.map(({ text }) => text)),
      verdict: isClear ? isOpen !== (asks === 'closed') : undefined,
      ...rest,
    };
  },
};
