import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode } from 'react';
import type { MemberSession } from 'app/community/memberSession';
import { useRequiredContext } from 'app/useRequiredContext';

const MemberSessionContext = createContext<MemberSession | null>(null);

interface MemberSessionProviderProps {
  readonly session: MemberSession;
  readonly children: ReactNode;
}

export function MemberSessionProvider({ session, children }: MemberSessionProviderProps): ReactElement {
  return (
    // The key discards component state, such as typed text, when the member changes.
    <MemberSessionContext key={session.member.id} value={session}>
      <QueryClientProvider client={session.cache.queryClient}>{children}</QueryClientProvider>
    </MemberSessionContext>
  );
}

export function useMemberSession(): MemberSession {
  return useRequiredContext(MemberSessionContext, 'MemberSessionProvider');
}
