export { CardOrderSheet as default } from '../ui/settings/CardOrderSheet';
