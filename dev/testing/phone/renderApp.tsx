import { beforeEach, jest } from '@jest/globals';
import { ServicesContext, type AppServices } from '@state/services';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

// Rendering leaves jest's timers on, and the next test installs its content with real ones.
beforeEach(() => void jest.useRealTimers());

/** Lets the app finish what it has started: reads, requests and the renders that follow them. */
export const settled = (work: () => unknown = () => {}): Promise<void> =>
  act(async () => {
    work();
    await jest.advanceTimersByTimeAsync(1000);
  });

export const press = (name: string | RegExp, role = 'button'): Promise<void> =>
  settled(() => fireEvent.press(screen.getByRole(role, { name })));

/** The app's real routes and shell, opened at a link. Timers are jest's from here on. */
export async function renderApp(services: AppServices, link = '/') {
  const app = renderRouter('./app', {
    initialUrl: link,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await settled();
  return app;
}
