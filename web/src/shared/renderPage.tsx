import '@fontsource/jetbrains-mono/400.css';
import '@fontsource/jetbrains-mono/700.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { queryClient } from './client';
import './global.css';
import { initializeI18n } from './i18n';
import { PageShell, type PageName } from './PageShell';
import { startSession, UserContext } from './session';
import { SignInPrompt } from './SignInPrompt';
import { ErrorState } from './ui/ErrorState';
import { Skeleton } from './ui/Skeleton';
import type { User } from '@tinwire/protocol';

/** Renders `page` in the shared shell for a signed-in user, and a sign-in prompt for anyone else. */
export async function renderPage(pageName: PageName, page: ReactNode): Promise<void> {
  await initializeI18n();
  const root = createRoot(document.getElementById('root') as HTMLElement);

  function renderContent(content: ReactNode, user: User | null = null) {
    root.render(
      <StrictMode>
        <QueryClientProvider client={queryClient}>
          <UserContext value={user}>
            <PageShell pageName={pageName}>{content}</PageShell>
          </UserContext>
        </QueryClientProvider>
      </StrictMode>,
    );
  }

  renderContent(<Skeleton />);
  try {
    const user = await startSession();
    renderContent(user ? page : <SignInPrompt pageName={pageName} />, user);
  } catch (error) {
    renderContent(<ErrorState error={error} onRetry={() => location.reload()} />);
  }
}
