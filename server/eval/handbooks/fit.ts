import { writeFileSync } from 'node:fs';
import {
  type Encoder,
  type Vector,
  blend,
  loadEncoder,
  obtainEncoder,
  weightedSum,
} from '../../src/assistant/encoder';
import { type Evidence, Examiner, chancesOf, readPassage } from '../../src/assistant/handbook/evidence';
import { type PackedPhrasebook, openPhrasebook, pack } from '../../src/assistant/handbook/phrasebook';
import { stemsOf } from '../../src/assistant/handbook/words';
import { readHandbooks, readSubjects } from './handbooks';

const FITTED = new URL('../../src/assistant/handbook/fitted.json', import.meta.url);
const [ROUNDS, STEP] = [60, 1];

async function makePhrasebook(encoder: Encoder): Promise<PackedPhrasebook> {
  const [written, asked]: [Vector[], Vector[]] = [[], []];
  const subjects = readSubjects();
  for (const subject of subjects) {
    const questions: Vector[] = [];
    for (const question of subject.questions) questions.push((await encoder.read(question)).vector);
    asked.push(weightedSum(questions));
    written.push((await readPassage(encoder, subject)).vector);
  }
  const [anyQuestion, anyFact] = [weightedSum(asked), weightedSum(written)];
  return {
    centres: pack([anyQuestion, anyFact]),
    written: pack(written.map((vector) => blend([vector, anyFact], [1, -1]))),
    asked: pack(asked.map((vector) => blend([vector, anyQuestion], [1, -1]))),
    stems: subjects.map(({ topic, text, questions }) =>
      [`${topic} ${text}`, ...questions].flatMap(stemsOf).sort().join(' '),
    ),
  };
}

type Lesson = { evidence: Evidence[]; answers: boolean[] };

async function lessonsFor(examiner: Examiner): Promise<Lesson[]> {
  const lessons: Lesson[] = [];
  for (const { facts, questions } of readHandbooks('dev')) {
    const passages = facts.map((fact) => ({ ...fact, id: fact.key }));
    for (const question of questions) {
      const answers = facts.map(({ key }) => question.facts.includes(key));
      lessons.push({ evidence: await examiner.examine(question.text, passages), answers });
    }
  }
  return lessons;
}

/** The weights under which the right answers are likeliest, by AdaGrad. */
function fitWeights(lessons: Lesson[]): Evidence {
  const signs = Object.keys(lessons[0]!.evidence[0]!);
  const weights = Object.fromEntries(signs.map((sign) => [sign, 0]));
  const squares = signs.map(() => 1e-6);
  // A stride that mixes the kinds of question, which the files keep together.
  for (let turn = 0; turn < ROUNDS * lessons.length; turn++) {
    const { evidence, answers } = lessons[(turn * 7919) % lessons.length]!;
    const chances = chancesOf(evidence, weights);
    const right = chances.reduce((sum, chance, index) => sum + (answers[index] ? chance : 0), 0);
    const errors = chances.map((chance, index) => chance - (answers[index] ? chance / right : 0));
    for (const [position, sign] of signs.entries()) {
      const slope = errors.reduce((sum, error, index) => sum + error * evidence[index]![sign]!, 0);
      weights[sign]! -= (STEP * slope) / Math.sqrt((squares[position]! += slope ** 2));
    }
  }
  return Object.fromEntries(signs.map((sign) => [sign, Number(weights[sign]!.toFixed(2))]));
}

const encoder = await loadEncoder(await obtainEncoder());
const phrasebook = await makePhrasebook(encoder);
const byWords = fitWeights(await lessonsFor(new Examiner(null, openPhrasebook(phrasebook))));
const byMeaning = fitWeights(await lessonsFor(new Examiner(encoder, openPhrasebook(phrasebook))));
writeFileSync(FITTED, `${JSON.stringify({ byWords, byMeaning, phrasebook }, null, 2)}\n`);
