import { registerApp } from '@/registerApp';
import { deviceServices } from '@/services/deviceServices';

registerApp(deviceServices);
