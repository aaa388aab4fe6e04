import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { runBackgroundCatchUp } from './redux/notifications/pushRegistration';
import { getStore } from './redux/store';
import type { AppServices } from './services/AppServices';

/** Starts the app with the services of an entry point. Call it at the entry's module scope. */
export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  services.backgroundTask.defineTask(() => getStore(services).dispatch(runBackgroundCatchUp()));
  registerRootComponent(() => <App services={services} />);
}
