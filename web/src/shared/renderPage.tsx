import '@fontsource/jetbrains-mono/400.css';
import '@fontsource/jetbrains-mono/700.css';
import { QueryClientProvider } from '@tanstack/react-query';
import type { User } from '@tinwire/protocol';
import { StrictMode, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { queryClient } from './client';
import './global.css';
import { ErrorBoundary } from './ErrorBoundary';
import { initializeI18n } from './i18n';
import { PageShell, type PageName } from './PageShell';
import { startSession, UserContext } from './session';
import { SignInPrompt } from './SignInPrompt';
import { ErrorState } from './ui/ErrorState';
import { Skeleton } from './ui/Skeleton';

const root = createRoot(document.getElementById('root') as HTMLElement);

function renderShell(pageName: PageName, content: ReactNode, user: User | null = null): void {
  root.render(
    <StrictMode>
      <QueryClientProvider client={queryClient}>
        <UserContext value={user}>
          <PageShell pageName={pageName}>
            <ErrorBoundary>{content}</ErrorBoundary>
          </PageShell>
        </UserContext>
      </QueryClientProvider>
    </StrictMode>,
  );
}

/** Renders `page` in the shared shell for a signed-in user, and a sign-in prompt for anyone else. */
export async function renderPage(pageName: PageName, page: ReactNode): Promise<void> {
  await initializeI18n();
  renderShell(pageName, <Skeleton />);
  try {
    const user = await startSession();
    renderShell(pageName, user ? page : <SignInPrompt pageName={pageName} />, user);
  } catch (error) {
    renderShell(pageName, <ErrorState error={error} onRetry={() => location.reload()} />);
  }
}

/** Renders `page` in the shared shell without starting a session. */
export async function renderPublicPage(pageName: PageName, page: ReactNode): Promise<void> {
  await initializeI18n();
  renderShell(pageName, page);
}
