import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from './routes';

/** Every screen's address: the URL on desktop, and a brimlog:// link on a phone. */
export const LINKS: LinkingOptions<Routes> = {
  prefixes: ['brimlog://'],
  config: {
    initialRouteName: 'Vehicles',
    screens: {
      Onboarding: 'welcome',
      Vehicles: '',
      VehicleEditor: 'edit-vehicle/:vehicleId?',
      VehicleDetail: { path: 'vehicles/:vehicleId', screens: { Fuel: 'fuel', Records: 'records', Stats: 'stats' } },
      FillUpEditor: 'vehicles/:vehicleId/fill-up/:fillUpId?',
      RecordEditor: 'vehicles/:vehicleId/record/:recordId?',
      ArchiveVehicle: 'vehicles/:vehicleId/archive',
      Ownership: 'vehicles/:vehicleId/ownership',
      Sharing: 'vehicles/:vehicleId/sharing',
      Scan: 'scan',
      Analytics: 'analytics',
      Map: 'map/:from/:to',
      Settings: 'settings',
      ImportExport: 'settings/import-export',
      Backup: 'settings/backup',
      Sync: 'settings/sync',
      Upgrade: 'plus',
      Privacy: 'privacy',
      Terms: 'terms',
    },
  },
};
