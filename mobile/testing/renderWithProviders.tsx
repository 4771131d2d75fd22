import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { UiProviders } from '../components/app/UiProviders';
import { createProviders, type Dependencies } from './createProviders';

export function renderWithProviders(element: ReactElement, dependencies: Dependencies = {}) {
  const Providers = createProviders(dependencies);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Providers>
      <UiProviders>{children}</UiProviders>
    </Providers>
  );
  return render(element, { wrapper });
}
