export { ConfirmEmailScreen as default } from '../../ui/account/ConfirmEmailScreen';
