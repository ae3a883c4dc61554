import { ServicesContext, type AppServices } from '@state/services';
import { act, renderRouter } from 'expo-router/testing-library';
import { jest } from '@jest/globals';

/** Lets the app finish what it has started: reads, requests and the renders that follow them. */
export const settled = (work: () => unknown = () => {}): Promise<void> =>
  act(async () => {
    work();
    await jest.advanceTimersByTimeAsync(1000);
  });

/** The app's real routes and shell, opened at a link. Timers are jest's from here on. */
export async function renderApp(services: AppServices, link = '/') {
  const app = renderRouter('./app', {
    initialUrl: link,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await settled();
  return app;
}
