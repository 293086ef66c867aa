import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import PQueue from 'p-queue';
import { HttpProblem } from '../platform/errors';

// scrypt with 32 MiB, run three times. The cost is stored with each hash, so it can be raised.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;
const MAX_WAITING = 200;

// Hashing shares Node's four I/O threads with compression: a burst must leave some of them free.
const hashing = new PQueue({ concurrency: 2 });

function derive(password: string, salt: Buffer, cost: typeof COST): Promise<Buffer> {
  if (hashing.size >= MAX_WAITING) {
    throw new HttpProblem(429, 'Many people are signing in. Try again in a moment.', {
      retryAfterSeconds: 10,
    });
  }
  const options = { ...cost, maxmem: 256 * cost.N * cost.r };
  return hashing.add(
    () =>
      new Promise<Buffer>((resolve, reject) =>
        scrypt(password.normalize('NFKC'), salt, KEY_BYTES, options, (error, key) =>
          error ? reject(error) : resolve(key),
        ),
      ),
  );
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16);
  const key = await derive(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt.toString('base64'), key.toString('base64')].join(
    '$',
  );
}

/** Takes as long without a stored hash, so that timing does not tell who has an account. */
export async function passwordMatches(password: string, stored?: string): Promise<boolean> {
  if (!stored) {
    await hashPassword(password);
    return false;
  }
  const [, N, r, p, salt = '', key = ''] = stored.split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  const derived = await derive(password, Buffer.from(salt, 'base64'), cost);
  return timingSafeEqual(derived, Buffer.from(key, 'base64'));
}
