import type { Queryable } from '../platform/database';

export interface Promo {
  code: string;
  days: number;
}

export const PROMO_CODE_FORM = /^[A-Z0-9][A-Z0-9_-]{2,39}$/;

export const findLivePromo = async (db: Queryable, code: string) =>
  PROMO_CODE_FORM.test(code)
    ? db.one<Promo>('select code, days from promo_codes where code = $1 and retired_at is null', [
        code,
      ])
    : undefined;

/** False when the code exists already. */
export const createPromo = async (db: Queryable, promo: Promo & { partner: string }, now: number) =>
  (await db.run(
    `insert into promo_codes (code, days, partner, created_at) values ($1, $2, $3, $4)
     on conflict do nothing`,
    [promo.code, promo.days, promo.partner, new Date(now)],
  )) > 0;

export const retirePromo = async (db: Queryable, code: string, now: number) =>
  (await db.run('update promo_codes set retired_at = coalesce(retired_at, $2) where code = $1', [
    code,
    new Date(now),
  ])) > 0;

export const listPromos = (db: Queryable) =>
  db.rows<Promo & { partner: string; retired: boolean; accounts: number }>(
    `select code, partner, days, retired_at is not null as retired, count(u.id) as accounts
     from promo_codes p left join users u on u.promo_code = p.code group by code order by code`,
  );
