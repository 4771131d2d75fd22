import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { Client } from '@tinwire/client';
import type { ReactNode } from 'react';
import { ClientContext } from '../lib/api/client';
import { ServicesContext, type Services } from '../lib/services/services';

/** A test passes only those parts of the client and the services that its components use. */
export interface Dependencies {
  client?: Client;
  services?: Services;
}

/** The providers that `registerApp` puts above the routes, with an empty query cache. */
export function createProviders({ client, services }: Dependencies) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });

  return function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services ?? null}>
        <ClientContext value={client ?? null}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </ClientContext>
      </ServicesContext>
    );
  };
}
