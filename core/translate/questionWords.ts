import { MODEL_SUFFIXES, namesOf, STEPS } from '../query/language';
import type { Cue, Meaning, Token } from './meaning';
import { WHAT_CAN_BE_ASKED } from './question';

const cue = (name: Cue): Meaning => ({ kind: 'cue', cue: name });
const compare = (operator: Token<'comparison'>['operator'], follows = false): Meaning => ({
  kind: 'comparison',
  operator,
  follows,
});
const unanswerable = (reason: string): Meaning => ({ kind: 'unanswerable', reason });

/** "Over" compares only when an amount follows: not in "over the weekend". */
const BEFORE_AMOUNT =
  '(?! \\d{4}(?! ?[mc]m| milli))(?= (?:-?\\.?\\d|minus|negative|freezing|half|an inch|a (?:foot|half|quarter|meter|metre)))';

const STEP_ADJECTIVES = {
  '1h': 'hourly',
  '1d': 'daily',
  '1mo': 'monthly',
  '1y': 'yearly|annual(?:ly)?',
};

const STEP_WORDS = namesOf(STEPS).flatMap((step): [string, Meaning][] => {
  const { noun } = STEPS[step];
  return [
    [
      `(?:each|every|per|by(?: the)?|${noun} (?:by|to|over|on)) ${noun}|every ${step}`,
      { kind: 'step', step, as: 'grouping' },
    ],
    [STEP_ADJECTIVES[step], { kind: 'step', step, as: 'adjective' }],
    [`(?:1 |single |calendar )?${noun}s?`, { kind: 'step', step, as: 'noun' }],
  ];
});

/** The words that give a question its shape. */
export const QUESTION_WORDS: Record<string, Meaning> = {
  ...Object.fromEntries(STEP_WORDS),
  'nights?|dates?': { kind: 'step', step: '1d', as: 'noun' },
  '(?:at )?what times?(?: of day)?|time of day|part of the day': {
    kind: 'step',
    step: '1h',
    as: 'noun',
  },

  [`(?:over|above|past|beyond|exceed(?:s|ed|ing)?|in excess of|topp(?:ed|ing)|tops|broke|break|
    surpass(?:ed)?|(?:more|greater|higher|stronger|faster|heavier|bigger) than|>)${BEFORE_AMOUNT}|
    top(?= \\d+ ?(?:degrees|[cf]|mph)\\b)`]: compare('>'),
  [`(?:at least|no less than|at or above|upwards of|>=|≥)${BEFORE_AMOUNT}`]: compare('>='),
  [`(?:under|below|beneath|sub|(?:less|lower|fewer|lighter|weaker|slower) than|<)${BEFORE_AMOUNT}`]:
    compare('<'),
  [`(?:at most|no more than|at or below|(?:down|drop(?:ped)?|f[ae]ll|dip(?:ped)?) to|<=|≤)${BEFORE_AMOUNT}`]:
    compare('<='),
  [`(?:exactly|equal to|=)${BEFORE_AMOUNT}`]: compare('='),
  [`(?:hits?|reach(?:es|ed|ing)?|(?:g[eo]t|climb(?:ed)?)(?: up)? to)${BEFORE_AMOUNT}`]:
    compare('reach'),
  [`between${BEFORE_AMOUNT}`]: compare('between'),
  '(?:or|and) (?:more|above|over|up|higher|greater|hotter|warmer|stronger)(?! than| -?\\d)|\\+':
    compare('>=', true),
  '(?:or|and) (?:less|below|under|lower|colder|cooler)(?! than| -?\\d| freezing)': compare(
    '<=',
    true,
  ),

  'last(?: times?)?|most recent(?:ly)?(?: time)?|latest|how long ago|(?:how long|how many days)(?: has it been| is it)? since':
    { kind: 'order', order: 'last' },
  'first(?: time)?': { kind: 'order', order: 'first' },
  'next(?: time)?|again|how soon|(?:how long|how many days) (?:until|till|before)|start|begin': {
    kind: 'order',
    order: 'next',
  },

  '\\.?csv|spreadsheet|excel|comma separated': { kind: 'format', format: 'csv' },
  '\\.?json': { kind: 'format', format: 'json' },
  ...Object.fromEntries(
    MODEL_SUFFIXES.map((variant) => [`${variant}(?: models?)?`, { kind: 'variant', variant }]),
  ),
  'euro(?: model)?|european model': { kind: 'variant', variant: 'ecmwf' },
  'american model': { kind: 'variant', variant: 'gfs' },
  'canadian model': { kind: 'variant', variant: 'gdps' },

  when: cue('when'),
  'chances?|odds|probability|likelihood|possibility|risk': cue('chance'),
  'how (?:sure|certain|confident|uncertain)|uncertainty|confidence(?: bands?| intervals?)?|best and worst case':
    cue('band'),
  'how many(?: times)?|how often|number of(?: times)?|count': cue('count'),
  'ever|records?|all(?= (?:the )?(?:\\w+ )?data)|all time|in history|(?:since|as far back as) (?:the )?(?:records?|data) (?:began|started|goes|go)':
    cue('ever'),
  '(?:right )?now|current(?:ly)?|at the moment|at present|presently|this hour|later(?: on)?|soon|latest(?= forecast| weather)':
    cue('now'),
  'stay(?:s|ed|ing)?|remain(?:s|ed)?|all day(?: long)?': cue('stay'),
  or: cue('or'),
  'than|vs|versus|against|compared?(?: to| with)?|comparison|difference|more|less': cue('versus'),
  [`(?:than|vs|versus|against|to|with|from|above|below|above or below) (?:the )?(?:normal|usual|average)|
    unusual(?:ly)?|unseasonably|abnormally|anomaly`]: cue('normal'),
  'trends?|trending|over (?:the years|the decades|time)|through the years|long term|changed|warming|increas(?:ed|ing)|decreas(?:ed|ing)':
    cue('trend'),
  'weather|forecasts?|outlook|conditions?|outside|nice (?:out|day)|be (?:like|nice)|look(?:s|ing)? like':
    cue('weather'),
  '(?:in the )?(?:morning|afternoon|evening)|noon|midday|midnight|lunch ?time|\\d\\d?(?::\\d\\d)? ?[ap]m|\\d\\d?:\\d\\d|at night|overnight on':
    cue('timeOfDay'),
  'in (?:degrees )?(?:celsius|centigrade|fahrenheit|[cf]|inches|[mc]m|(?:milli|centi)met(?:er|re)s|mph|km/?h|knots|m/s|metric|imperial)':
    cue('units'),

  [`uv|pollen|allerg(?:y|ies)|air quality|aqi|smoke|smog|pollution|pressure|barometric|visibility|fog|foggy|
    ice|icy|sleet|freezing rain|soil|wind direction|(?:which|what) (?:way|direction)|snow ?(?:depth|pack)|
    on the ground|how deep|hours of sun(?:shine)?|sunscreen|sunblock|earthquakes?|wildfires?`]:
    unanswerable(`Queries have no field for that. ${WHAT_CAN_BE_ASKED}`),
  'hail(?:ed|ing|storms?)?|tornado(?:e?s)?|hurricanes?|thunder(?:storms?)?|lightning|warnings?|alerts?|radar':
    unanswerable('Queries don’t cover storms or warnings. Look in Alerts and on the Radar.'),
  'tides?|waves|wave heights?|surf|swell|(?:water|sea|ocean)(?: surface)? temp(?:erature)?s?|sun ?(?:rise|set)|moon(?:rise|set)?|aurora(?= forecast| tonight)|northern lights|reservoirs?':
    unanswerable('Queries don’t cover the sun, moon or water. You’ll find them in the More tab.'),
  'usual(?:ly)?|typical(?:ly)?|normally|generally|normals|normal(?= \\w)(?! il)|time of (?:the )?year|earliest|(?:does it (?:get|rain|snow|freeze)|do we get)(?!.* (?:to(?:night|morrow)|[a-z]+day|(?:this|next) week(?:end)?)\\b)|when is the (?:first|last)(?= frost| freeze| snow)':
    unanswerable(
      'A query can’t say what is usual. Name a year, or see the monthly normals under History in the More tab.',
    ),
  // A small model would pass over these, and answer another question.
  [`not|never|except|excluding|other than|apart from|stop(?:s|ped)?|let up|\\d+(?:nd|rd|th)|every|each|
    median|percentiles?|weekly|weeks?|decades?|weekends|(?:week|mon|tues|wednes|thurs|fri|satur|sun)days|
    summers|winters|autumns|seasons?|(?:which|what) (?:city|town|place|state|country)`]:
    unanswerable(
      'A query can’t pick out or group days in that way. Ask about one stretch of dates, by the hour, day, month or year.',
    ),
  'easter|passover|hanukkah|ramadan|diwali|solstice|equinox|spring break|the holidays':
    unanswerable('Skyweft doesn’t know when that is. Give the date.'),
  'longest|streaks?|in a row|consecutive|spells?|heat ?waves?|droughts?': unanswerable(
    'A query can’t find runs of days. Ask for the days above or below a value instead.',
  ),
  'why|what causes|(?:what is|what are|what|define|explain) an?(?= dew ?point$| gust$)':
    unanswerable(`Queries look up values, and can’t explain them. ${WHAT_CAN_BE_ASKED}`),
};

/** Words that change nothing. Longer phrases come first, since the first that fits is taken. */
export const FILLER = `how many (?:inches|[mc]m|feet|(?:milli|centi)met(?:er|re)s)|i was wondering|may i|
  (?:my|our|this|the) (?:current )?(?:location|area|city|town|place|neighbou?rhood)|where i (?:am|live)|in town|
  let me know|thank you|on the way|in store|(?:broken|break|c[ao]me|coming) down|(?:look|pull|bring|end) up|
  so far|thus far|to date|yet|(?:up )?(?:until|till) now|zip(?: code)?|a lot of|at all|side by side|as well(?: as)?|along with|
  a|an|the|and|&|plus|also|both|but|with|of|in|on|at|for|to|from|by|as|over|during|throughout|across|within|into|-|
  near|nearby|around|about|here|there|out|outdoors?|local|locally|it|its|that|those|where|while|if|whether|
  i|im|me|my|we|us|our|you|what|whats|which|how|hows|much|any|some|all|whole|entire|full|complete|only|just|
  is|are|am|be|been|being|was|were|do|does|did|doing|has|have|had|having|will|would|shall|should|can|could|might|
  going|gonna|go|goes|went|gone|get|gets|got|gotten|getting|see|seen|saw|receive|received|experienced?|
  fall|falls|fell|fallen|falling|drop|drops|dropped|dip|dipped|rise|rose|climb|climbed|hit|reach|reached|
  blow|blows|blew|blowing|come|coming|occur|occurred|happen|happened|happening|turn|
  show|tell|give|list|find|fetch|display|check|plot|chart|graph|table|export|download|output|rank|ranked|
  know|want|need|like|wondering|curious|say|says|think|thinks|showing|look|looks|looking|
  expect|expected|expecting|predict|predicts|predicted|predictions?|forecasted|projected|estimated|supposed|due|
  likely|signs?|
  bring|take|wear|carry|pack|grab|please|pls|thanks|hey|hello|kindly|quick|so|very|really|actually|exactly|still|
  recorded|observed|measured|measurable|reported|actual|historical|history|data|values?|numbers|figures|readings|split|grouped|
  observations?|amounts?|levels?|percentage|speeds?|strong|fast|hard|bad|
  report|update|details?|info|information|summary|overview|breakdown|stats|status|file|format|results?|range|
  models (?:dis)?agree|models`;
