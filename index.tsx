import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createNativeServices } from '@/lib/services/native';

const services = createNativeServices();

registerRootComponent(() => <App services={services} />);
