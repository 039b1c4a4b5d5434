import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createBrowserServices } from './createBrowserServices';
import { loadScenario } from './scenarios/loadScenario';

async function startPreview(): Promise<void> {
  const url = new URL(window.location.href);
  const scenarioName = url.searchParams.get('scenario');
  if (scenarioName !== null) {
    await loadScenario(scenarioName);
    // A reload then keeps the changes made since, instead of loading the scenario again.
    url.searchParams.delete('scenario');
    window.history.replaceState(null, '', url);
  }

  const failures = new Set(url.searchParams.get('failures')?.split(','));
  const services = await createBrowserServices(failures);
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
