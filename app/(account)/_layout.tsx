export { PageStack as default } from '../../ui/root/stacks';
