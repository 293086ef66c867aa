import { InvalidArgumentError, Option } from 'commander';
import { DateTime } from 'luxon';
import { PLANS, TRIAL_DAYS, type Plan } from '../../core/entitlement';
import { wholeNumberBetween } from '../platform/commandInput';
import type { CommandKit } from '../platform/feature';
import { readAccount } from './accountRoutes';
import { createPromo, listPromos, PROMO_CODE_FORM, retirePromo } from './promos';
import { endOfPeriod, recordSubscription } from './subscriptions';
import { findUserByEmail } from './users';

function promoCode(text: string): string {
  const code = text.trim().toUpperCase();
  if (PROMO_CODE_FORM.test(code)) return code;
  throw new InvalidArgumentError('Use 3 to 40 letters, digits, hyphens or underscores.');
}

function instant(text: string): number {
  const time = DateTime.fromISO(text.trim(), { zone: 'utc' });
  if (time.isValid) return time.toMillis();
  throw new InvalidArgumentError('Give a date as YYYY-MM-DD.');
}

export function addPromoCommands({ program, withContext, printJson }: CommandKit): void {
  const promo = program.command('promo').description('manage partner codes');

  promo
    .command('create')
    .description('add a code that gives a longer trial')
    .argument('<code>', 'what users type', promoCode)
    .requiredOption('--days <n>', 'length of the trial', wholeNumberBetween(TRIAL_DAYS, 3650))
    .option('--partner <name>', 'who hands it out', '')
    .action((code: string, options: { days: number; partner: string }) =>
      withContext(async ({ db, clock }) => {
        const created = await createPromo(db, { code, ...options }, clock.now());
        if (!created) throw new Error(`The code ${code} exists already.`);
        printJson({ code, ...options });
      }),
    );

  promo
    .command('list')
    .description('show every code and how many accounts used it')
    .action(() => withContext(async ({ db }) => printJson(await listPromos(db))));

  promo
    .command('retire')
    .description('stop accepting a code; running trials keep their length')
    .argument('<code>', 'the code', promoCode)
    .action((code: string) =>
      withContext(async ({ db, clock }) => {
        if (!(await retirePromo(db, code, clock.now())))
          throw new Error(`There is no code ${code}.`);
        printJson({ code, retired: true });
      }),
    );
}

export function addSubscriptionCommands({ program, withContext, printJson }: CommandKit): void {
  const subscription = program.command('subscription').description('record what a user has paid');

  const record = (email: string, at: (now: number) => { plan: Plan; paidUntil: number } | null) =>
    withContext(async (ctx) => {
      const user = await findUserByEmail(ctx.db, email.trim().toLowerCase());
      if (!user) throw new Error(`No account has the address ${email}.`);
      await recordSubscription(ctx.db, user.id, at(ctx.clock.now()));
      printJson(await readAccount(ctx, user.id));
    });

  subscription
    .command('record <email>')
    .description('record a purchase or renewal')
    .addOption(new Option('--plan <plan>').choices(PLANS).makeOptionMandatory())
    .option('--until <date>', 'when access ends, UTC (default: one period from now)', instant)
    .action((email: string, { plan, until }: { plan: Plan; until?: number }) =>
      record(email, (now) => ({ plan, paidUntil: until ?? endOfPeriod(plan, now) })),
    );

  subscription
    .command('lapse <email>')
    .description('end paid access now')
    .action((email: string) => record(email, () => null));
}
