import type { Position } from '@/domain/geo/position';
import { packStations } from '@/domain/stations/stations';
import type { LocationPermission, Locator } from '@/services/location';
import type { Photos } from '@/services/photos';
import { createStationFinder, type StationFinder } from '@/services/stations/stationFinder';
import type { TextReader } from '@/services/textReader/textReader';

export const FORECOURT: Position = { lat: 52.52, lng: 13.405 };

/** `answer` is what the driver says when asked. */
export function fakeLocator(
  permission: LocationPermission = 'undetermined',
  answer: LocationPermission = 'granted',
): Locator {
  return {
    permission: async () => permission,
    requestPermission: async () => (permission = answer),
    position: async () => FORECOURT,
  };
}

export function fakeStationFinder(): StationFinder {
  const stations = [{ name: 'Aral', lat: 52.529, lng: 13.405 }];
  return createStationFinder(async () => JSON.stringify(packStations(stations)));
}

export function fakePhotos({ isCameraAllowed = true } = {}) {
  const discarded: string[] = [];
  const photos: Photos = {
    requestCamera: async () => isCameraAllowed,
    pickFromLibrary: async () => 'file:///receipt.jpg',
    cropToGuide: async ({ uri }) => uri,
    discard: (uri) => void discarded.push(uri),
  };
  return { ...photos, discarded };
}

export const fakeTextReader: TextReader = {
  read: async () => ({
    date: { value: '2024-05-01', confidence: 0.8 },
    quantity: { value: '40.00', confidence: 0.9 },
    pricePerUnit: { value: '1.500', confidence: 0.9 },
    totalCost: { value: '60.00', confidence: 0.9 },
    grade: { value: 'diesel', confidence: 0.7 },
    station: { value: 'Shel', confidence: 0.3 },
  }),
};
