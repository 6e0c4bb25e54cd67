import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createBrowserServices } from '../browser/services';
import { DevShell } from './panel/DevShell';

export async function startApp(): Promise<void> {
  const { services, controls } = await createBrowserServices();
  // At phone width the panel is hidden; the console and the tests use this.
  Object.assign(globalThis, { devControls: controls });
  // The benchmark measures Home's first paint from this mark.
  performance.mark('app start');
  registerRootComponent(() => (
    <DevShell controls={controls}>
      <App services={services} />
    </DevShell>
  ));
}
