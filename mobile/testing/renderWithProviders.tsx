import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { Client } from '@tinwire/client';
import type { ReactElement, ReactNode } from 'react';
import { UiProviders } from '../components/app/UiProviders';
import { ClientContext } from '../lib/api/client';
import { ServicesContext, type Services } from '../lib/services/services';

interface Dependencies {
  client?: Client;
  services?: Services;
}

/** A test passes only those parts of the client and the services that its component uses. */
export function renderWithProviders(
  element: ReactElement,
  { client, services }: Dependencies = {},
) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });
  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services ?? null}>
        <ClientContext value={client ?? null}>
          <QueryClientProvider client={queryClient}>
            <UiProviders>{children}</UiProviders>
          </QueryClientProvider>
        </ClientContext>
      </ServicesContext>
    );
  }
  return render(element, { wrapper: Providers });
}
