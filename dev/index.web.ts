import { desktopServices } from '@/services/desktopServices';
import { registerApp } from '../App';
import { withBrowserTools } from './browserTools';
import { withStandIns } from './standIns';

registerApp(withBrowserTools(withStandIns(desktopServices(), location.hostname)));
