import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { useRequired } from '../required-context';
import type { UserScope } from './user-scope';

const ScopeContext = createContext<UserScope | null>(null);

export function ScopeProvider({ scope, children }: { scope: UserScope; children: ReactNode }): ReactElement {
  return (
    <ScopeContext key={scope.token} value={scope}>
      <QueryClientProvider client={scope.queries}>{children}</QueryClientProvider>
    </ScopeContext>
  );
}

export function useScope(): UserScope {
  return useRequired(ScopeContext);
}
