export { SheetStack as default } from '../../ui/root/stacks';
