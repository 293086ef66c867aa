export { LanguageModelScreen as default } from '../../ui/translate/LanguageModelScreen';
