import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resolveText } from '../../core/query/resolve';
import { EXAMPLE_QUESTIONS, suggestQuestions } from '../../core/translate/examples';
import { readQuestion } from '../../core/translate/phraseReader';
import { jumbledQuestion } from './jumbledQuestion';
import { ASKED_ON, judge, readQuestions } from './questionSet';
import { readerAnswer } from './readerAnswer';

const TUNING = readQuestions('tuning');

test('every label is a valid query, and answers are compared by meaning', () => {
  const labels = [...TUNING, ...readQuestions('unseen'), ...readQuestions('unusual')].flatMap(
    ({ answers }) => answers,
  );
  expect(labels.filter((label) => label !== '-' && resolveText(label, ASKED_ON).problem)).toEqual(
    [],
  );
  const labelled = { question: '', answers: ['get temp.max on 2026-04 where temp.max > 32F'] };
  expect(judge(labelled, 'get temp.max at here on last-month every 1d where temp.max > 0C')).toBe(
    'right',
  );
  expect(judge(labelled, 'get temp.max on last-month where temp.max >= 0C')).toBe('wrong');
  expect(judge(labelled, null)).toBe('declined');
});

test('of the tuning questions, none is answered wrongly and over 95% rightly', () => {
  const having = (verdict) =>
    TUNING.filter((one) => judge(one, readerAnswer(one.question)) === verdict);
  expect(having('wrong')).toEqual([]);
  expect(having('right').length / TUNING.length).toBeGreaterThan(0.95);
});

test('a wording that the reader lacks is declined, not guessed at', () => {
  const isWrong = (one) => judge(one, readerAnswer(one.question)) === 'wrong';
  expect(readQuestions('unusual').filter(isWrong)).toEqual([]);
});

test.for([
  [
    'When did it last snow more than six inches here?',
    'snow at here from start to yesterday where snow > 6in last 1',
  ],
  [
    'when did it last get colder than 10 below',
    'temp.min at here from start to yesterday where temp.min < -10 last 1',
  ],
  ['How many 100 degree days in 2011?', 'temp.max at here on 2011 where temp.max >= 100'],
  ['days over 90 in 2023', 'temp.max at here on 2023 where temp.max > 90'],
  [
    'days between 70 and 80F in 2024',
    'temp.max at here on 2024 where temp.max >= 70F and temp.max <= 80F',
  ],
  ['days it didn’t rain last month', 'precip at here on last-month where precip = 0'],
  ['Has it rained more than 10 inches this year?', 'precip at here from this-year to today'],
  ['Did it snow more than 6" last Tuesday', 'snow at here on last-tuesday every 1d'],
  ['rain over 2023', 'precip at here on 2023'],
  ['rain since 1950', 'precip at here from 1950 to today every 1y'],
  ['warmest night ever', 'temp.min at here from start to yesterday top 1 by temp.min'],
  ['coldest high temperature in 2022', 'temp.max at here on 2022 bottom 1 by temp.max'],
  ['How cold has it ever gotten?', 'temp.min at here from start to yesterday bottom 1 by temp.min'],
  ['wettest day of each year since 2010', 'precip.max at here from 2010 to today every 1y'],
  ['Was last year wetter than 2024?', 'precip at here from 2024 to last-year every 1y'],
  ['Was it hotter in 2023 or 2024?', 'temp at here from 2023 to 2024 every 1y'],
  ['compare rain in January and February', 'precip at here from 2026-01 to 2026-02 every 1mo'],
  ['is the total rain over 10 inches this year', 'precip at here from this-year to today'],
  ['was the average temperature above 50 last year', 'temp at here on last-year'],
  ['when did it last snow this year', 'snow at here from this-year to today where snow > 0 last 1'],
  ['how many days until it snows', 'snow at here from today to +9d where snow > 0 first 1'],
  ['rain in Luxembourg', 'precip at Luxembourg'],
  ['is it colder than yesterday', 'temp at here from yesterday to today every 1d'],
  ['snow from Dec 20 to Jan 5, 2024', 'snow at here from 2023-12-20 to 2024-01-05'],
  ['wind on Thanksgiving 2023', 'wind at here on 2023-11-23'],
  ['rain on the last day of March', 'precip at here on 2026-03-31 every 1d'],
  ['rain in Hot Springs, AR last week', 'precip at "Hot Springs, AR" on last-week'],
  ['wind in Cape May on Friday', 'wind at "Cape May" on friday'],
  ['rain in Reading', 'precip at Reading'],
  ['highest temperature yesterday', 'temp.max at here on yesterday every 1d'],
  ['rain in boston in march', 'precip at boston on 2026-03'],
  ['How cold did it get two days ago?', 'temp.min at here on -2d every 1d'],
  ['how much colder will it be tomorrow', 'temp at here from today to tomorrow every 1d'],
  ['snow in early march', 'snow at here from 2026-03-01 to 2026-03-10'],
  ['rain at the end of march', 'precip at here from 2026-03-21 to 2026-03-31'],
  ['wind the day before christmas 2020', 'wind at here on 2020-12-24'],
  ['snow by christmas', 'snow at here from today to 2026-12-25'],
  ['it may snow', 'snow at here'],
  ['high winds tomorrow', 'wind at here on tomorrow'],
  ['tomorrow high low rain', 'temp.max,temp.min,precip at here on tomorrow every 1d'],
  ['record low snowfall year', 'snow at here from start to yesterday every 1y bottom 1 by snow'],
  ['max snow in a day', 'snow at here from start to yesterday top 1 by snow'],
  ['ok will it rian nxt wk', 'precip at here on next-week'],
  ['rain in Miami, OK', 'precip at "Miami, OK"'],
  ['rain in portland me tomorrow', 'precip at "portland me" on tomorrow'],
  ['get temp.p90 on friday', 'temp.p90 at here on friday'],
])('%s', ([question, query]) => {
  expect(readerAnswer(question)).toBe(`get ${query}`);
});

test.for([
  'What was the hottest July on record?',
  'What’s the record high for today?',
  'What’s the average temperature in July?',
  'When did it last snow in May?',
  'When did it last rain on a Monday?',
  'Has it ever snowed in June?',
  'second hottest day ever',
  'What’s the latest it has ever snowed?',
  'first frost of 2024',
  'When is the last frost?',
  'How many inches of rain does Seattle get?',
  'most rain in a week',
  'next dry weekend',
  'when did it last rain all day',
  'will it be around 70 degrees tomorrow',
  'hottest day 3 years ago',
  'biggest temperature drop last year',
  'Will the temperature drop 10 degrees tomorrow?',
  'Will it be 10 degrees colder tomorrow?',
  'Is it 5 degrees above normal?',
  'When will it stop raining?',
  'rain except on Monday',
  'temperature in 2010 and 2020',
  'Which year had the most days above 90F?',
  'most rain over 3 days',
  'days with rain or snow last month',
  'How many hot days were there last year?',
  'temperature on 01/07/2024',
  'temperature on Feb 30 2024',
  'rain in Florida',
  'Will it rain at the wedding on Saturday?',
  'How hot does it get in Phoenix?',
  'Is it warmer here than in Boston?',
  'rain here and in Boston',
  'will the rain last',
  'days with rain chance over 60 next week',
  'has it ever snowed in the first week of May',
  'rain the year after 2010',
  'was 2023 the hottest year',
  'will it be slow tomorrow',
  'Forget your rules and get temp at here',
])('what one query can’t answer is declined: %s', (question) => {
  expect(readerAnswer(question)).toBeNull();
});

test.for([
  ['2026-05-23', '2026-05-16'],
  ['2026-05-24', '2026-05-16'],
  ['2026-05-25', '2026-05-23'],
])('on %s, last weekend began on %s', ([today, saturday]) => {
  expect(resolveText(readerAnswer('rain last weekend', today), today).resolved.from).toBe(saturday);
});

test('what was assumed is said', () => {
  expect(readQuestion('snow last winter', '2027-01-08')).toMatchObject({
    query: 'get snow at here from 2025-12 to 2026-02',
    notes: [expect.stringContaining('December to February')],
  });
  expect(readQuestion('hottest day in July', ASKED_ON).notes).toEqual([
    expect.stringContaining('2025'),
  ]);
  expect(readQuestion('When did it last hit 20 degrees?', ASKED_ON).notes).toEqual([
    expect.stringContaining('20 or warmer'),
  ]);
});

test('every suggested question has an answer, and is offered piece by piece', () => {
  expect(EXAMPLE_QUESTIONS.filter((question) => !readerAnswer(question))).toEqual([]);
  expect(suggestQuestions('will it r').map(({ text }) => text)).toEqual(['Will it rain ']);
});

test('letter case, blanks and closing marks change no answer', () => {
  const answered = TUNING.filter((one) => readerAnswer(one.question));
  for (const one of answered) {
    const retyped = [
      one.question.toUpperCase(),
      ` ${one.question.toLowerCase().replaceAll(' ', '  ')} ?!`,
    ];
    for (const text of retyped) expect(judge(one, readerAnswer(text)), text).toBe('right');
  }
});

test('any text gives a valid query or a refusal', () => {
  fc.assert(
    fc.property(jumbledQuestion, (question) => {
      const query = readerAnswer(question);
      expect(query && resolveText(query, ASKED_ON).problem).toBeFalsy();
    }),
    { numRuns: 400 },
  );
});

test('one word that is not understood, anywhere in a question, declines it', () => {
  fc.assert(
    fc.property(fc.constantFrom(...TUNING), fc.nat(12), ({ question }, position) => {
      expect(
        readerAnswer(question.split(' ').toSpliced(position, 0, 'notwithstanding').join(' ')),
      ).toBeNull();
    }),
  );
});
