import { desktopServices } from '@/services/desktopServices';
import { registerApp } from './App';

registerApp(desktopServices());
