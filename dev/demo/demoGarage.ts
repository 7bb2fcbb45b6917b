import dayjs from 'dayjs';
import type { Edit } from '@/db/logRows/edit';
import { toMetric } from '@/domain/units/units';
import { blankVehicle } from '@/domain/vehicles/vehicleForm';
import { vehicleEdit } from '@/services/log/editVehicles';
import type { VehicleData } from '@contract/rows';
import { drive, type Habits } from './driving';
import { upkeep } from './upkeep';

interface MadeUpCar {
  vehicle: Partial<VehicleData>;
  habits: Habits;
  records: number;
}

function daysAgo(days: number): string {
  return dayjs().subtract(days, 'day').format('YYYY-MM-DD');
}

const COMMUTER: MadeUpCar = {
  records: 21,
  vehicle: {
    name: 'Civic',
    make: 'Honda',
    model: 'Civic',
    year: 2019,
    boughtOn: daysAgo(1110),
    boughtPrice: 1_890_000,
  },
  habits: {
    seed: 1,
    fillUps: 100,
    daysApart: 11,
    daysSinceLast: 2,
    startMiles: 15_200,
    milesPerTank: 330,
    mpg: 34,
    grade: 'regular',
  },
};

const VAN: MadeUpCar = {
  records: 24,
  vehicle: { name: 'Family van', make: 'Toyota', model: 'Sienna', year: 2022, fuelType: 'hybrid' },
  habits: {
    seed: 2,
    fillUps: 61,
    daysApart: 18,
    daysSinceLast: 6,
    startMiles: 2400,
    milesPerTank: 490,
    mpg: 36,
    grade: 'regular',
  },
};

const SOLD: MadeUpCar = {
  records: 12,
  vehicle: {
    name: 'Old pickup',
    make: 'Ford',
    model: 'Ranger',
    year: 2011,
    status: 'archived',
    boughtOn: daysAgo(1100),
    boughtPrice: 950_000,
    soldOn: daysAgo(400),
    soldPrice: 720_000,
  },
  habits: {
    seed: 3,
    fillUps: 33,
    daysApart: 21,
    daysSinceLast: 405,
    startMiles: 118_000,
    milesPerTank: 280,
    mpg: 20,
    grade: 'mid',
  },
};

function rowsOf(cars: MadeUpCar[], newId: () => string): Edit[] {
  return cars.flatMap(({ vehicle, habits, records }, createdAt) => {
    const vehicleId = newId();
    const blank = blankVehicle({ distanceUnit: 'mi', currency: 'USD' });
    const fillUps = drive(habits);
    return [
      vehicleEdit(vehicleId, { ...blank, ...vehicle, createdAt, startOdometerKm: toMetric(habits.startMiles, 'mi') }),
      ...fillUps.map((data): Edit => ({ kind: 'fillUp', id: newId(), vehicleId, data })),
      ...upkeep(fillUps, records).map((data): Edit => ({ kind: 'record', id: newId(), vehicleId, data })),
    ];
  });
}

/** Three cars over three years, ending this week. */
export function demoGarage(newId: () => string): Edit[] {
  return rowsOf([COMMUTER, VAN, SOLD], newId);
}

export interface GarageSize {
  fillUps: number;
  records?: number;
  seed: number;
}

/** Ten years of driving, with shorter trips where long ones would run the odometer out of digits. */
export function largeHabits({ fillUps, seed }: GarageSize): Habits {
  return { ...COMMUTER.habits, seed, fillUps, daysApart: 3650 / fillUps, milesPerTank: Math.min(330, 9e6 / fillUps) };
}

export function largeGarage({ fillUps, records = 50, seed }: GarageSize, newId: () => string): Edit[] {
  return rowsOf([{ ...COMMUTER, records, habits: largeHabits({ fillUps, seed }) }], newId);
}
