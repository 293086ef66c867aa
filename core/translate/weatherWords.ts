import type { QueryField } from '../query/language';
import type { Extreme, Meaning, Topic } from './meaning';

const topic = (field: QueryField, more?: Omit<Topic, 'field'>): Meaning => ({
  kind: 'topic',
  field,
  ...more,
});
const most = (extreme: Extreme, field?: QueryField): Meaning => ({
  kind: 'superlative',
  extreme,
  field,
});

const ANY = { event: { operator: '>', value: 0, unit: null } } as const;
const NONE = { event: { operator: '=', value: 0, unit: null } } as const;
const FROST = { operator: '<=', value: 0, unit: 'C' } as const;

const TEMPERATURE = '(?:air )?temp(?:erature)?s?';
const RAIN = 'rain ?falls?|rain(?:s|ed|ing|y)?|precip(?:itation)?|showers?|drizzl(?:e|ing|y)';
const SNOW = 'snow ?falls?|snow showers|snow(?:s|ed|ing|y)?|flurries';
const WITHOUT = '(?:no|not|without|0)(?: any)?';

/** The words for each field, and for its extremes. */
export const WEATHER_WORDS: Record<string, Meaning> = {
  [`${TEMPERATURE}|how many degrees|thermometer|mild|(?:hot|warm) or (?:cold|cool)|cold or (?:hot|warm)|
    (?:light |heavy |warm |winter )?(?:jacket|coat|sweater|jumper|hoodie)|gloves|scarf|shorts|warm clothes|bundle up`]:
    topic('temp'),
  'hot|warm|heat|warmth|scorching|scorcher': topic('temp', { leans: 'max' }),
  'cold|chilly|cool|frigid|nippy': topic('temp', { leans: 'min' }),
  [`(?:daytime |afternoon )?highs?(?: ${TEMPERATURE})?|tmax`]: topic('temp', { stat: 'max' }),
  [`(?:overnight |night ?time |nightly |morning )?lows?(?: ${TEMPERATURE})?|tmin`]: topic('temp', {
    stat: 'min',
  }),
  'frosts?|frosty|freezes?|freezing|froze': topic('temp', { leans: 'min', event: FROST }),
  'hotter|warmer|milder|warm up': topic('temp', { compares: '>' }),
  'colder|cooler|chillier|cool (?:down|off)': topic('temp', { compares: '<' }),
  'hottest|warmest|mildest': most('max', 'temp'),
  'coldest|coolest|chilliest': most('min', 'temp'),

  [`${RAIN}|wet`]: topic('precip', ANY),
  'umbrella|brolly|rain ?(?:coat|jacket|boots|gear)|wash ?out|pour(?:ing)?|downpours?|(?:heavy|light) (?:rain|showers)':
    topic('precip'),
  [`dry|rainless|rain free|${WITHOUT} (?:${RAIN})`]: topic('precip', NONE),
  'wetter|rainier': topic('precip', { compares: '>' }),
  'drier|dryer': topic('precip', { compares: '<' }),
  'wettest|rainiest': most('max', 'precip'),
  'driest|dryest': most('min', 'precip'),

  [SNOW]: topic('snow', ANY),
  'shovel(?:l?ing)?|snow ?storms?|(?:heavy|light|big) snow(?:fall)?': topic('snow'),
  [`snowless|snow free|${WITHOUT} (?:${SNOW})`]: topic('snow', NONE),
  snowier: topic('snow', { compares: '>' }),
  snowiest: most('max', 'snow'),

  'wind ?speeds?|winds?|windy|breezy|breeze|blustery|calm': topic('wind'),
  windier: topic('wind', { compares: '>' }),
  calmer: topic('wind', { compares: '<' }),
  'windiest|breeziest': most('max', 'wind'),
  'calmest|stillest': most('min', 'wind'),
  '(?:winds? )?gust(?:s|y|ed|ing)?(?: speeds?| of wind)?': topic('gust'),
  gustiest: most('max', 'gust'),

  'cloud ?cover(?:age)?|clouds?|cloudy|cloudiness|overcast|sunny|sunshine|(?:much|any|some|see the) sun|sun (?:be |come )?(?:out|shin(?:e|ing))|clear(?: up)?|sky|skies|gr[ae]y|gloomy':
    topic('cloud'),
  cloudier: topic('cloud', { compares: '>' }),
  'sunnier|clearer': topic('cloud', { compares: '<' }),
  'cloudiest|gloomiest': most('max', 'cloud'),
  'sunniest|clearest': most('min', 'cloud'),

  '(?:relative )?humidity|rh|humid|muggy|sticky|damp|dry (?:is |was |will )?(?:the )?air':
    topic('humidity'),
  muggier: topic('humidity', { compares: '>' }),
  'muggiest|stickiest': most('max', 'humidity'),
  [`dew ?points?(?: ${TEMPERATURE})?`]: topic('dewpoint'),
  [`(?:feels?|felt)(?: like)?(?: ${TEMPERATURE})?|real ?feel|apparent ${TEMPERATURE}`]:
    topic('feels'),
  'wind ?chills?': topic('feels', { leans: 'min' }),
  'heat index': topic('feels', { leans: 'max' }),

  'highest|most|greatest|biggest|largest|heaviest|strongest|fastest|hardest|top': most('max'),
  'lowest|least|smallest|lightest|weakest|bottom': most('min'),
  'max(?:imum)?s?|peak|how high': {
    kind: 'stat',
    stat: 'max',
  },
  'min(?:imum)?s?|how low': { kind: 'stat', stat: 'min' },
  'averages?|averaged|avg|mean': { kind: 'stat', stat: 'mean' },
  'totals?|totall?ed|sum|altogether|accumulations?|accumulated?|cumulative': {
    kind: 'stat',
    stat: 'sum',
  },
};
