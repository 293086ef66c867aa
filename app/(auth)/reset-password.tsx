export { ResetPasswordScreen as default } from '../../ui/account/ResetPasswordScreen';
