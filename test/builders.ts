import { randomUUID } from 'node:crypto';
import type { FillUp, Vehicle, VehicleRecord } from '@/domain/log/entities';
import { blankRecord } from '@/domain/records/recordForm';
import { defaultSettings, type Settings } from '@/domain/settings/settings';
import { addToDay, today } from '@/domain/time/calendar';
import { blankVehicle } from '@/domain/vehicles/vehicleForm';

/** The vehicle that built logs belong to unless told otherwise. */
export const VEHICLE_ID = '00000000-0000-4000-8000-000000000001';

export const METRIC: Settings = { ...defaultSettings('DE'), currency: 'USD' };

export function aVehicle(fields: Partial<Vehicle> = {}): Vehicle {
  return {
    ...blankVehicle(METRIC),
    id: VEHICLE_ID,
    role: 'owner',
    participants: [],
    name: 'Civic',
    createdAt: 1,
    ...fields,
  };
}

export function anotherVehicle(fields: Partial<Vehicle> = {}): Vehicle {
  return aVehicle({ id: randomUUID(), name: 'Van', createdAt: 2, ...fields });
}

export function aFillUp(fields: Partial<FillUp> = {}): FillUp {
  return {
    id: randomUUID(),
    vehicleId: VEHICLE_ID,
    at: noonOn('2024-05-01'),
    odometerKm: 1000,
    liters: 40,
    quantityUnit: 'L',
    currency: 'USD',
    totalCost: 6000,
    pricePerUnit: 1.5,
    grade: 'regular',
    stationName: null,
    lat: null,
    lng: null,
    tags: [],
    notes: null,
    filledTank: true,
    missedPrevious: false,
    source: 'manual',
    ...fields,
  };
}

export function noonOn(day: string): string {
  return `${day}T12:00:00+00:00`;
}

export function full(odometerKm: number | null, liters = 40, fields: Partial<FillUp> = {}): Partial<FillUp> {
  return { odometerKm, liters, ...fields };
}

export function partial(odometerKm: number | null, liters: number, fields: Partial<FillUp> = {}): Partial<FillUp> {
  return { odometerKm, liters, filledTank: false, ...fields };
}

/** The time of the fill-up at this place in `weekly`. Week 0 is 1 January 2024. */
export function week(index: number): string {
  return noonOn(new Date(Date.UTC(2024, 0, 1 + 7 * index)).toISOString().slice(0, 10));
}

export function weekly(...fillUps: Partial<FillUp>[]): FillUp[] {
  return fillUps.map((fields, index) => aFillUp({ at: week(index), ...fields }));
}

export function aRecord(fields: Partial<VehicleRecord> = {}): VehicleRecord {
  return { ...blankRecord('2024-05-01', 'USD'), id: randomUUID(), vehicleId: VEHICLE_ID, cost: 8000, ...fields };
}

export function daysFromNow(days: number): string {
  return addToDay(today(), days, 'day');
}
