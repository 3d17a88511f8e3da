import { NavigationContainer } from '@react-navigation/native';
import type { QueryClient } from '@tanstack/react-query';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { App } from '@/App';
import { AppProviders } from '@/AppProviders';
import { updateSettings } from '@/features/settings/settingsStore';
import type { TabParamList } from '@/navigation/routes';
import type { Services } from '@/platform/Services';
import { getQueryClient } from '@/queryClient';

const queryClients = new Set<QueryClient>();

// Clearing cancels the garbage-collection timers, which would keep the Jest worker alive.
afterEach(() => {
  cleanup();
  queryClients.forEach((queryClient) => queryClient.clear());
  queryClients.clear();
});

/** Renders the whole app as on a first launch. */
export async function renderFirstLaunch(services: Services): Promise<void> {
  queryClients.add(getQueryClient(services));
  render(<App services={services} />);
  await act(async () => {});
}

/** Renders the whole app on the Activities tab, with Welcome completed. */
export async function renderApp(services: Services): Promise<void> {
  await updateSettings(services, { hasCompletedWelcome: true });
  await renderFirstLaunch(services);
  await screen.findByRole('heading', { name: 'Activities' });
}

/** `userEvent.press` takes real time, so on a busy machine a tab would receive a long press. */
export async function openTab(name: keyof TabParamList): Promise<void> {
  await act(async () => fireEvent.press(screen.getByLabelText(name)));
}

/** Returns a `wrapper` for `render` and `renderHook`. */
export function createProviderWrapper(services: Services) {
  queryClients.add(getQueryClient(services));
  return function ProviderWrapper({ children }: { children: ReactNode }) {
    return (
      <AppProviders services={services}>
        <NavigationContainer>{children}</NavigationContainer>
      </AppProviders>
    );
  };
}

export async function renderWithProviders(
  element: ReactElement,
  services: Services,
): Promise<void> {
  render(element, { wrapper: createProviderWrapper(services) });
  await act(async () => {});
}
