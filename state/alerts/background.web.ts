import type { BackgroundChecks } from './backgroundMode';

/** A browser runs nothing for a closed page. An open tab goes on checking while it is hidden. */
export const backgroundChecks: BackgroundChecks = {
  define() {},
  switchTo: async () => 'unsupported',
};
