import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { useOpenedWorkspace, WorkspaceContext } from '../hooks/sync/useWorkspace';
import { useSessionStore } from '../stores/sessionStore';
import { createQueryClient } from '../sync/queryClient';
import MainTabs from './MainTabs';
import RouteStack from './RouteStack';
import { listRoutes } from './routes';
import { authRoutes } from './routes/authRoutes';

function AuthNavigator() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <RouteStack routes={authRoutes} />
    </QueryClientProvider>
  );
}

function WorkspaceNavigator({ role }) {
  const workspace = useOpenedWorkspace();
  if (!workspace) return null;
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>
        <RouteStack routes={[{ name: 'Main', component: MainTabs }, ...listRoutes(role)]} />
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

export default function RootNavigator() {
  const userId = useSessionStore((state) => state.session && state.user.id);
  const role = useSessionStore((state) => state.user?.role);
  return userId ? <WorkspaceNavigator key={`${userId}:${role}`} role={role} /> : <AuthNavigator />;
}
