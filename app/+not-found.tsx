export { UnknownLinkScreen as default } from '@shell/DeadEnds';
