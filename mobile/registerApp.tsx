import { QueryClientProvider } from '@tanstack/react-query';
import { createClient } from '@tinwire/client';
import { MOBILE_CLIENT_ID } from '@tinwire/protocol';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Routes } from './components/app/Routes';
import { ClientContext } from './lib/api/client';
import { queryClient } from './lib/api/queryClient';
import { endSession } from './lib/auth/session';
import { ServicesContext, type Services } from './lib/services/services';
import { prepareApp } from './lib/startup';

/** Starts the app with the services that an entry point chose. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  const preparation = prepareApp(services);
  const client = createClient({
    serverUrl: services.serverUrl,
    clientId: MOBILE_CLIENT_ID,
    tokenStore: services.tokenStore,
    onSessionExpired: () => endSession('expired'),
  });

  registerRootComponent(function App() {
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
      if (isReady) {
        SplashScreen.hide();
      } else {
        void preparation.then(() => setIsReady(true));
      }
    }, [isReady]);

    return (
      <ServicesContext value={services}>
        <ClientContext value={client}>
          <QueryClientProvider client={queryClient}>{isReady && <Routes />}</QueryClientProvider>
        </ClientContext>
      </ServicesContext>
    );
  });
}
