import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { devicePorts } from './src/device';

function Bookcubby() {
  return <App ports={devicePorts} />;
}

// Registers it as "main", the name that both native projects start.
registerRootComponent(Bookcubby);
