export const LONGEST_QUESTION = 300;

/** A question that gets no query. The message tells the user why. */
export class Declined extends Error {}

/** Declined for its wording alone, so a language model may still make sense of it. */
export class NotUnderstood extends Declined {}

export const WHAT_CAN_BE_ASKED =
  'Ask about temperature, rain, snow, wind, cloud or humidity, for one place and time.';

export const NO_DIFFERENCES =
  'A query gives values, and can’t test or rank the difference between them. Ask for the values.';

export const NO_CHANCES = 'A query gives amounts, not chances. For those, see Forecast.';

export const ONE_PLACE = 'A query covers one place. Ask about each in turn.';

/** The question on one line, or a refusal if it is empty or too long. */
export function checkedQuestion(text: string): string {
  const question = text.replace(/[\s\0-\x1f\x7f\u200b]+/g, ' ').trim();
  if (!question) throw new Declined(`The question is empty. ${WHAT_CAN_BE_ASKED}`);
  if (question.length > LONGEST_QUESTION)
    throw new Declined(`That question is too long. Keep it to ${LONGEST_QUESTION} characters.`);
  return question;
}
