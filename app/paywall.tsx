export { PaywallScreen as default } from '../ui/account/PaywallScreen';
