import { Day } from '@mileage/core/day';
import type { Trade } from './trade';

export const contractor: Trade = {
  business: {
    name: 'Bluebonnet Home Repair',
    country: 'US',
    region: 'TX',
    timeZone: 'America/Chicago',
    salesTaxPercent: 8.25,
    address: { street: '1200 Kinney Ave', city: 'Austin', postalCode: '78704' },
  },
  vehicle: { name: '2021 Ford Transit', odometerMeters: 61_400_000 },
  drivingWeekdays: [0, 1, 2, 4],
  home: { label: 'Kinney Ave, Austin', lat: 30.2552, lng: -97.7649 },
  stops: [
    { label: 'Burnet Rd, Austin', purpose: 'Kitchen remodel', lat: 30.3504, lng: -97.7336 },
    { label: 'Manor Rd, Austin', purpose: 'Rental unit repairs', lat: 30.2861, lng: -97.7079 },
    { label: 'Bee Cave Rd, West Lake Hills', purpose: 'Deck rebuild', lat: 30.2826, lng: -97.8098 },
    {
      label: 'Brodie Ln, Sunset Valley',
      purpose: 'Pick up materials',
      lat: 30.2262,
      lng: -97.8224,
    },
    { label: 'Main St, Round Rock', purpose: 'Estimate for a client', lat: 30.5086, lng: -97.6779 },
    { label: 'Pecan St, Pflugerville', purpose: 'Drywall and paint', lat: 30.4395, lng: -97.6207 },
    { label: 'Oltorf St, Austin', lat: 30.2385, lng: -97.7546 },
    { label: 'McKinney Falls Pkwy, Austin', lat: 30.1809, lng: -97.7221 },
  ],
  // prettier-ignore
  habits: [
    { merchants: ['Lamar Street Rentals', 'Cedar Bend HOA', 'Hill Country Dental', 'Eastside Bakehouse'], categoryKey: 'sales', dollars: [380, 1650], perMonth: 7 },
    { merchants: ['Travis Property Group'], categoryKey: 'sales', dollars: [1400, 1400], onDay: 1 },
    { merchants: ['Home Depot', 'Lowe’s', 'Sherwin-Williams'], categoryKey: 'materials', dollars: [-35, -420], perMonth: 8 },
    { merchants: ['Harbor Freight', 'Ace Hardware'], categoryKey: 'supplies', dollars: [-9, -70], perMonth: 3 },
    { merchants: ['Shell', 'Chevron', 'Exxon'], categoryKey: 'vehicle-fuel', dollars: [-42, -74], perMonth: 3 },
    { merchants: ['Torchy’s Tacos', 'Whataburger'], categoryKey: 'meals', dollars: [-14, -52], perMonth: 2 },
    { merchants: ['TxTag', 'ParkATX'], categoryKey: 'parking-tolls', dollars: [-3, -20], perMonth: 2 },
    { merchants: ['Capital City Electric'], categoryKey: 'contract-labor', dollars: [-300, -900], perMonth: 0.6 },
    { merchants: ['H-E-B'], categoryKey: 'other-expenses', isBusiness: false, dollars: [-30, -140], perMonth: 1 },
    { merchants: ['Verizon'], categoryKey: 'phone-internet', dollars: [-72.4, -72.4], onDay: 3 },
    { merchants: ['Next Insurance'], categoryKey: 'insurance', dollars: [-68, -68], onDay: 5 },
    { merchants: ['Public Storage'], categoryKey: 'rent', dollars: [-149, -149], onDay: 2 },
    { merchants: ['Google Ads'], categoryKey: 'advertising', dollars: [-45, -74], onDay: 20 },
    { merchants: ['Transfer to personal checking'], categoryKey: 'owner-draw', dollars: [-4200, -4200], onDay: 28 },
  ],
};

const photographer: Trade = {
  business: {
    name: 'Atelier Boréal Photo',
    country: 'CA',
    region: 'QC',
    timeZone: 'America/Toronto',
    taxRegistration: { from: Day.parse('2020-01-01'), to: null },
  },
  vehicle: { name: 'Subaru Crosstrek 2022', odometerMeters: 38_250_000 },
  drivingWeekdays: [3, 5, 6],
  home: { label: 'Rue Fabre, Montréal', lat: 45.5336, lng: -73.5813 },
  stops: [
    {
      label: 'Rue Saint-Paul, Montréal',
      purpose: 'Séance de portraits',
      lat: 45.5044,
      lng: -73.5549,
    },
    {
      label: 'Boul. Le Carrefour, Laval',
      purpose: 'Photos de produits',
      lat: 45.5686,
      lng: -73.7489,
    },
    {
      label: 'Rue Saint-Charles, Longueuil',
      purpose: 'Rencontre avec un client',
      lat: 45.5386,
      lng: -73.5102,
    },
    {
      label: 'Ch. du Bord-du-Lac, Pointe-Claire',
      purpose: 'Reportage de mariage',
      lat: 45.4297,
      lng: -73.8243,
    },
    { label: 'Av. Henri-Julien, Montréal', lat: 45.5364, lng: -73.6147 },
    { label: 'Boul. LaSalle, Verdun', lat: 45.4417, lng: -73.5811 },
  ],
  // prettier-ignore
  habits: [
    { merchants: ['Agence Lumen', 'Éditions du Fleuve', 'Brasserie des Écluses', 'Immeubles Rive-Sud'], categoryKey: 'sales', dollars: [450, 1900], perMonth: 3, isTaxed: true },
    { merchants: ['Magazine Quartier'], categoryKey: 'sales', dollars: [690, 690], onDay: 1, isTaxed: true },
    { merchants: ['Bureau en Gros', 'DeSerres'], categoryKey: 'supplies', dollars: [-18, -120], perMonth: 2, isTaxed: true },
    { merchants: ['Petro-Canada', 'Ultramar'], categoryKey: 'vehicle-fuel', dollars: [-48, -74], perMonth: 2, isTaxed: true },
    { merchants: ['Café Olimpico', 'St-Hubert'], categoryKey: 'meals', dollars: [-12, -68], perMonth: 3, isTaxed: true },
    { merchants: ['Stationnement de Montréal'], categoryKey: 'parking-tolls', dollars: [-4, -18], perMonth: 3 },
    { merchants: ['Postes Canada'], categoryKey: 'shipping', dollars: [-14, -42], perMonth: 1.5, isTaxed: true },
    { merchants: ['Studios Mile End'], categoryKey: 'rent', dollars: [-977.29, -977.29], onDay: 2, isTaxed: true },
    { merchants: ['Adobe'], categoryKey: 'software', dollars: [-29.88, -29.88], onDay: 4, isTaxed: true },
    { merchants: ['Vidéotron'], categoryKey: 'phone-internet', dollars: [-74.73, -74.73], onDay: 12, isTaxed: true },
    { merchants: ['Intact Assurance'], categoryKey: 'vehicle-insurance', dollars: [-71.5, -71.5], onDay: 15 },
    { merchants: ['Desjardins'], categoryKey: 'bank-fees', dollars: [-9.95, -9.95], onDay: 27 },
    { merchants: ['Virement au compte personnel'], categoryKey: 'owner-draw', dollars: [-2400, -2400], onDay: 28 },
  ],
};

export const TRADES = [contractor, photographer];
