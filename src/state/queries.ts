import { QueryClient } from '@tanstack/react-query';
import { oncePerApp } from './services';

export const queryClientOf = oncePerApp(
  () =>
    new QueryClient({
      defaultOptions: {
        // By default a query pauses without a network. Local reads must run and requests must fail.
        queries: {
          networkMode: 'always',
          retry: false,
          refetchOnWindowFocus: false,
          refetchOnReconnect: false,
        },
        mutations: { networkMode: 'always' },
      },
    }),
);
