import { desktopServices } from '@/services/desktopServices';
import { registerApp } from './App';

registerApp(desktopServices());

void navigator.serviceWorker.register('/serviceWorker.js');

// Without this, a browser that is short of space may evict the database.
void navigator.storage.persist();
