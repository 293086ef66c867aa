import type { Place } from '../../core/api/places';
import { hashPassword } from '../../server/accounts/passwords';
import { findUserByEmail, insertUser } from '../../server/accounts/users';
import { addPlaceFor } from '../../server/places/routes';
import type { Context } from '../../server/platform/context';
import { TEST_LOGIN } from '../testLogin';
import type { Recording } from './devFeature';

export async function ensureTestAccount(
  ctx: Context,
  wanted: Recording['places'],
): Promise<Place[]> {
  const { email, password } = TEST_LOGIN;
  const passwordHash = await hashPassword(password);
  await insertUser(ctx.db, { email, passwordHash }, ctx.clock.now());
  const user = await findUserByEmail(ctx.db, email);
  if (!user) throw new Error('Could not make the test login.');

  const places = [];
  for (const place of wanted) places.push(await addPlaceFor(ctx, user.id, place));
  return places;
}
