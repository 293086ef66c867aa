export { PageStack as default } from '../../ui/root/stacks';

export const unstable_settings = { anchor: 'sign-in' };
