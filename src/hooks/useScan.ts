import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ScanFields } from '@/domain/receipts/readReceipt';
import { useApp } from './useApp';

/** Asks when the Scan screen opens, which is the tap that needs the camera. */
export function useCameraPermission() {
  const { photos } = useApp();
  return useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => photos.requestCamera().catch(() => false),
    gcTime: 0,
  });
}

/** Reads a photo, and deletes our copy of it once its screen closes. A failed read gives no fields. */
export function useScannedFields(imageUri: string): ScanFields | undefined {
  const { textReader, photos } = useApp();
  useEffect(() => () => photos.discard(imageUri), [photos, imageUri]);
  return useQuery({
    queryKey: ['scan', imageUri],
    queryFn: () => textReader.read(imageUri).catch(() => ({})),
    gcTime: 0,
  }).data;
}
