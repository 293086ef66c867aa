/** A small model hardly ever declines outright, but it can tell what a message is about. */
export const OTHER_SUBJECTS = [
  'cooking',
  'music',
  'sports',
  'science',
  'geography',
  'computers',
  'shopping',
  'money',
  'health',
  'writing',
  'a task',
  'nonsense',
] as const;

/** A reply names its subject on one line, and gives the query or a refusal on the next. */
export const subjectLine = (subject: string): string => `About ${subject}\n`;
export const weatherIn = (place?: string): string =>
  `the weather ${place ? `in ${place}` : 'here'}`;
