import { phoneServices } from '@/services/phoneServices';
import { registerApp } from './App';

registerApp(phoneServices());
