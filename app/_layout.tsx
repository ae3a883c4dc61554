import { FailedScreen } from '@shell/DeadEnds';

export { AppStack as default } from '@shell/AppStack';

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: FailedScreen };
