export { SafetyScreen as default } from '@features/welcome/SafetyScreen';
