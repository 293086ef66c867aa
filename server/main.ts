import { findCaller } from './accounts/sessions';
import { createApi } from './platform/api';
import { listen } from './platform/listen';
import { runUntilStopped } from './platform/process';
import { openReleaseContext } from './release';

runUntilStopped(async () => {
  const ctx = await openReleaseContext();
  const api = await listen(await createApi(ctx, findCaller), ctx.settings.PORT, ctx.settings.HOST);
  ctx.log.info({ port: api.port }, 'The API is listening');

  return async () => {
    await api.close();
    await ctx.close();
  };
});
