import { countOf } from '@sports-complex/contract';
import type { Ability, Answer, Context } from '../../ability';
import { dontKnow, writtenOn } from '../../answer/facts';
import { matchingExactly, whichOf } from '../../details/bookings';
import { courtsFor, courtsOf } from '../../details/places';
import { type RequestOf, request } from '../../request';
import { names, valuesOf } from '../../understand';
import { deskCard, screenCard } from '../../wording/cards';
import { bullets, namesOf, sentences, sportName, sportsOnOffer } from '../../wording/phrases';
import { noSuchSport } from '../find-court';

type Question = RequestOf<'venue'>;

const are = (things: { name: string }[]): string => `${namesOf(things)} ${things.length > 1 ? 'are' : 'is'}`;

function wordSports(context: Context, { sport }: Question): Answer {
  const { name, kiosks } = context.catalog;
  const lines = (sport ? [sport] : sportsOnOffer(context)).map((each) => {
    const courts = courtsFor(context, { sport: each, resource_ids: null });
    return `${countOf(courts.length, each === 'other' ? 'other court' : `${sportName(each)} court`)}: ${namesOf(courts)}`;
  });
  const kioskCount = kiosks.filter(({ active }) => active).length;
  if (!sport && kioskCount > 0) lines.push(countOf(kioskCount, 'barbecue kiosk'));
  return {
    text:
      lines.length > 1
        ? `${name} has:${bullets(lines)}`
        : `${name} has ${lines[0] ?? 'no courts to book yet'}.`,
    verdict: sport ? true : undefined,
    cards: [screenCard('courts')],
    prompts: ['Find a court', 'Prices'],
    focus: { sport: sport ?? undefined },
  };
}

function wordCover(desk: Context, question: Question): Answer {
  const covered = courtsFor(desk, { sport: null, resource_ids: null, covered: true });
  // A complex that has marked no court may only have said nothing.
  if (covered.length === 0) return writtenOn(desk, 'covered', 'indoor', 'rain') ?? dontKnow(desk);
  const asked = courtsFor(desk, { ...question, covered: null });
  const bare = asked.filter((court) => !court.covered);
  const isMixed = bare.length > 0 && bare.length < asked.length;
  return {
    text:
      bare.length === asked.length
        ? `${are(bare)} outdoors, not covered. Only ${are(covered)} covered.`
        : sentences(`${are(covered)} covered.`, isMixed && 'The others are outdoors.'),
    verdict: isMixed || question.covered === null ? undefined : (bare.length === 0) === question.covered,
    prompts: ['A covered court tomorrow'],
    focus: { sport: question.sport ?? covered[0]!.sport },
  };
}

export const venue: Ability<'venue'> = {
  purpose: "The complex's sports, covered courts, address and phone.",
  thread: 'courts',

  read(clause, reading) {
    const which = whichOf(clause, reading);
    const isOwn =
      reading.about === 'covered' &&
      names(clause, 'day') &&
      matchingExactly(reading, reading.bookings, which).length > 0;
    const courts = courtsOf(clause, reading);
    if (isOwn) return request('my_bookings', { about: 'covered', which, expects: courts.covered });
    const isWritten =
      reading.about === 'address' && !reading.catalog.address && clause.fact.verdict === 'sure';
    if (isWritten) return request('facility', { fact_ids: clause.fact.ids });
    return request('venue', {
      about: reading.about,
      ...courts,
      other_sport: valuesOf(clause, 'other_sport')[0],
    });
  },

  answer(desk, question) {
    const { about, sport, other_sport } = question;
    const { address, phone } = desk.catalog;
    if (about === 'address')
      return address
        ? { text: `We're at ${address}.` }
        : (writtenOn(desk, 'address', 'location', 'getting here', 'directions') ?? dontKnow(desk));
    if (about === 'phone')
      return phone
        ? { text: `The desk's number is ${phone}.`, cards: [deskCard(desk)] }
        : (writtenOn(desk, 'contact', 'phone number') ?? dontKnow(desk));
    if (other_sport) return noSuchSport(desk, other_sport);
    if (sport && !sportsOnOffer(desk).includes(sport)) return noSuchSport(desk, sportName(sport));
    return about === 'covered' ? wordCover(desk, question) : wordSports(desk, question);
  },
};
