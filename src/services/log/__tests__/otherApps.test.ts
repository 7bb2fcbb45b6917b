import { localTimestamp } from '@/domain/time/calendar';
import { toMetric } from '@/domain/units/units';
import { csv, imported } from '@test/importing';

const MILE = toMetric(1, 'mi');

it('reads Fuelio', async () => {
  const file = csv(
    '"## Vehicle"',
    '"Name","DistUnit","FuelUnit","ImportCSVDateFormat","Make"',
    '"Mini","1","2","dd.MM.yyyy","Austin"',
    '"## Log"',
    '"Data","Odo (mi)","Fuel (uk gallons)","Full","Price (optional)","latitude (optional)","longitude (optional)","Notes (optional)","TankNumber"',
    '"01.02.2024","1000","5","0","30.5","0.0","0.0","one\n\ntwo","1"',
    '"02.02.2024","1100","5","1","9","","","","2"',
    '"## Costs"',
    '"CostTitle","Date","Odo","CostTypeID","Cost","RemindDate","isTemplate"',
    '"Cover","03.02.2024","0","31","300","2011-01-01","0"',
    '"Wash","03.02.2024","0","6","5","2011-01-01","1"',
    '"## FavStations"',
    '"NameBrand","Latitude"',
    '"Jet","51"',
  );

  expect(await imported(file)).toMatchObject({
    app: 'Fuelio',
    questions: [],
    vehicles: [{ name: 'Mini', make: 'Austin', distanceUnit: 'mi' }],
    fillUps: [
      {
        odometerKm: 1000 * MILE,
        quantityUnit: 'ukGal',
        totalCost: 3050,
        filledTank: false,
        lat: null,
        notes: 'one\n\ntwo',
      },
    ],
    records: [{ type: 'insurance', at: '2024-02-03', cost: 30_000, odometerKm: null, nextDueDate: null }],
    skipped: [{ line: 9, cause: 'secondTank' }, { cause: 'notACost' }],
  });
});

it('reads Fuelly’s fill-ups', async () => {
  const file = csv(
    'car_name, model, mpg, odometer, miles, gallons, price, fuelup_date, date_added, missed_fuelup, partial_fuelup, brand',
    '"Red","Fit",30,500.0,0,10,3.5,2024-01-05,2024-03-01 10:00:00,1,0,"Arco"',
    '"Blue","Fit",30,900.0,0,2,3.5,2024-01-06,2024-03-01 10:00:00,0,1,""',
  );

  const { vehicles, fillUps } = await imported(file);

  expect(vehicles).toHaveLength(2);
  expect(fillUps.sort((a, b) => a.totalCost - b.totalCost)).toMatchObject([
    { totalCost: 700, filledTank: false },
    { totalCost: 3500, missedPrevious: true, stationName: 'Arco', quantityUnit: 'gal' },
  ]);
});

it('reads Fuelly’s services, where buying the car is no expense', async () => {
  const file = csv(
    'car_name, odometer, price, service_date, service_type, sub_service_types',
    '"Red",900,32.00,2024-02-01,"service","engine_oil"',
    '"Red",100,1050.00,2024-01-02,"bought",""',
  );

  expect(await imported(file)).toMatchObject({
    vehicles: [{ boughtOn: '2024-01-02', boughtPrice: 105_000 }],
    records: [{ cost: 3200 }],
  });
});

it('reads Drivvo in another language, by position', async () => {
  const otherFuels = (suffix: string) => `"a","b","c","d","e"${suffix}`;
  const file = csv(
    '##Refuelling',
    `"Licznik (km)","Dzień","Paliwo","Za / L","Suma","Ilość","Pełny",${otherFuels(' 2')},${otherFuels(' 3')},"Spalanie","Stacja","Powód","Uwagi"`,
    '"1000","2024-01-05 16:08:35","Benzyna","6.199","58.89","9.5","Tak","","0","0","0","Nie","","0","0","0","Nie","","Orlen","","ok"',
    '##Service',
    '"Licznik (km)","Dzień","Suma","Rodzaj","Miejsce","Uwagi"',
    '"1000","2024-01-06 12:00:00","50","Olej","ASO",""',
  );

  expect(await imported(file)).toMatchObject({
    app: 'Drivvo',
    fillUps: [{ liters: 9.5, totalCost: 5889, filledTank: true, stationName: 'Orlen', notes: 'ok' }],
    records: [{ type: 'service', category: 'Olej', vendor: 'ASO', cost: 5000 }],
  });
});

it('reads Spritmonitor', async () => {
  const file = csv(
    'Datum;Km-Stand;Teil-Km;Spritmenge;Kosten;Währung;Tankart;Kraftstoff;Bemerkung',
    '02.03.2024;1500,00;500,00;24,15;33,30;"EUR";2;8;"ein \\"Test\\"; ja"',
    '01.02.2024;1000,00;0,00;40,00;60,00;"EUR";0;8;""',
  );

  expect(await imported(file)).toMatchObject({
    questions: [],
    vehicles: [{ currency: 'EUR' }],
    fillUps: [
      { missedPrevious: true },
      { odometerKm: 1500, liters: 24.15, filledTank: false, notes: 'ein "Test"; ja' },
    ],
  });
});

it('reads Gas Cubby', async () => {
  const file = csv(
    'Type,MPG,Date,Time,Vehicle,Odometer,Filled Up,Cost/Gallon,Gallons,Total Cost,Gas Brand,Total Cost,Services',
    'Gas,0,2024-01-05,10:38 PM,Jeep,"41,538",Partial,$2.729,10.000,$27.29,Gulf,$27.29,',
    'Service,0,2024-01-06,9:00 AM,Jeep,41600,,$0.000,0.000,$20.00,,$20.00,Oil Change',
  );

  expect(await imported(file)).toMatchObject({
    app: 'Gas Cubby',
    fillUps: [{ at: localTimestamp('2024-01-05T22:38'), pricePerUnit: 2.729, filledTank: false }],
    records: [{ category: 'Oil Change', cost: 2000 }],
  });
});

it('reads Road Trip', async () => {
  const file = csv(
    'ROAD TRIP CSV ";,"',
    'FUEL RECORDS',
    'Odometer (km);Date;Fill Amount;Fill Units;Price per Unit;Total Price;Partial Fill;Reset',
    '48000;"2024-6-2 5:59";41,5;L;2,499;103,71;Partial;Reset',
    'MAINTENANCE RECORDS',
    'Description;Date;Odometer (km);Cost;Type',
    '"Rego";"2024-7-1";48510,4;110,00;Expense',
    'VEHICLE',
    'Name;Odometer;Home Currency',
    '"Kea";"km";NZD',
  );

  expect(await imported(file)).toMatchObject({
    vehicles: [{ name: 'Kea', currency: 'NZD' }],
    fillUps: [{ liters: 41.5, totalCost: 10_371, filledTank: false, missedPrevious: true }],
    records: [{ type: 'registration', odometerKm: 48_510.4 }],
  });
});

it('reads aCar', async () => {
  const file = csv(
    'Metadata',
    '"aCar Version","Date Format"',
    '"5.4","M/d/yyyy"',
    'Vehicles',
    '"Name","Year"',
    '"Sedan","2012"',
    'Fill-Up Records',
    'Vehicle,Date,Time,Odometer Reading,Distance Unit,Volume,Volume Unit,Price per Unit,Total Cost,Partial Fill-Up?,Previously Missed Fill-Ups?',
    'Sedan,7/5/2024,08:11,"106,000",mi,10.000,gal (US),$3.969,$39.69,No,Yes',
    'Event Records',
    'Vehicle,Date,Type,Sub Types,Total Cost',
    'Sedan,8/1/2024,Sold,,"$4,000.00"',
    'Sedan,7/6/2024,Service,Brakes,$90.00',
  );

  expect(await imported(file)).toMatchObject({
    questions: [],
    vehicles: [{ year: 2012, soldOn: '2024-08-01', soldPrice: 400_000 }],
    fillUps: [{ odometerKm: 106_000 * MILE, liters: toMetric(10, 'gal'), missedPrevious: true }],
    records: [{ at: '2024-07-06', category: 'Brakes' }],
  });
});

it('reads LubeLogger', async () => {
  const file = csv(
    'Date,Odometer,FuelConsumed,Cost,IsFillToFull,MissedFuelUp,Notes,Tags',
    '5/30/2024,2050,11.913,25.72,True,False,,work trip',
  );

  expect(await imported(file)).toMatchObject({
    app: 'LubeLogger',
    fillUps: [{ liters: 11.913, totalCost: 2572, tags: ['work', 'trip'] }],
  });
});

it('reads Tracktor', async () => {
  const file = csv(
    'Date,Odometer,FuelAmount,Rate,Cost,Mileage,Filled,MissedLast',
    '2024-01-01,45000,50,1.5,75,14.2,false,true',
  );

  expect(await imported(file)).toMatchObject({
    app: 'Tracktor',
    fillUps: [{ odometerKm: 45_000, pricePerUnit: 1.5, filledTank: false, missedPrevious: true }],
  });
});
