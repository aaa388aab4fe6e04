import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createTestServices } from './testServices';
import type { PermissionCode, SessionTokens } from '../../src/api/generated';
import { App } from '../../src/App';
import type { AppServices } from '../../src/services/AppServices';
import { buildPermissions, buildTokens } from '../fakeServer/auth';
import { harbourGroup } from '../fakeServer/businesses';
import { FakeServer } from '../fakeServer/FakeServer';

const WINDOW_SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };
const FLUSH_STEP_MS = 20;
const FLUSH_STEP_COUNT = 5;

export interface RenderOptions {
  server?: FakeServer;
  /** Null starts signed out. */
  session?: SessionTokens | null;
  permissions?: PermissionCode[];
  device?: keyof typeof WINDOW_SIZES;
  services?: Partial<AppServices>;
}

/** Advances the fake timers and applies the resulting renders. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes pending requests, including those that the resulting renders start. */
export async function flushRequests(): Promise<void> {
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await advanceTime(FLUSH_STEP_MS);
  }
}

/** Renders the whole app against the fake server, by default as a signed-in owner on a phone. */
export async function renderApp({
  server = new FakeServer(),
  session = buildTokens(harbourGroup.id),
  permissions,
  device = 'phone',
  services: overrides,
}: RenderOptions = {}): Promise<{ server: FakeServer; services: AppServices }> {
  const dimensions = { ...WINDOW_SIZES[device], scale: 2, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
  if (permissions) {
    server.setHandler('GET /permissions', () => buildPermissions(permissions));
  }
  const services = { ...createTestServices(server, session), ...overrides };
  render(<App services={services} />);
  await flushRequests();
  return { server, services };
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushRequests();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
