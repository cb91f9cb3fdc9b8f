import type { Country } from './country';
import type { Translated } from './language';

const named = (en: string, fr = en, es = en): Translated => ({ en, fr, es });

/** States, provinces and territories, by postal abbreviation. */
export const REGIONS: Record<Country, Record<string, Translated>> = {
  US: {
    AL: named('Alabama'), AK: named('Alaska'), AZ: named('Arizona'), AR: named('Arkansas'), CA: named('California', 'Californie'), CO: named('Colorado'), CT: named('Connecticut'), DE: named('Delaware'),
    DC: named('District of Columbia', 'District de Columbia', 'Distrito de Columbia'), FL: named('Florida', 'Floride'), GA: named('Georgia', 'Géorgie'), HI: named('Hawaii', 'Hawaï', 'Hawái'), ID: named('Idaho'), IL: named('Illinois'), IN: named('Indiana'), IA: named('Iowa'), KS: named('Kansas'), KY: named('Kentucky'),
    LA: named('Louisiana', 'Louisiane', 'Luisiana'), ME: named('Maine'), MD: named('Maryland'), MA: named('Massachusetts'), MI: named('Michigan'), MN: named('Minnesota'), MS: named('Mississippi', 'Mississippi', 'Misisipi'), MO: named('Missouri', 'Missouri', 'Misuri'), MT: named('Montana'), NE: named('Nebraska'), NV: named('Nevada'),
    NH: named('New Hampshire', 'New Hampshire', 'Nuevo Hampshire'), NJ: named('New Jersey', 'New Jersey', 'Nueva Jersey'), NM: named('New Mexico', 'Nouveau-Mexique', 'Nuevo México'), NY: named('New York', 'New York', 'Nueva York'), NC: named('North Carolina', 'Caroline du Nord', 'Carolina del Norte'), ND: named('North Dakota', 'Dakota du Nord', 'Dakota del Norte'),
    OH: named('Ohio'), OK: named('Oklahoma'), OR: named('Oregon', 'Oregon', 'Oregón'), PA: named('Pennsylvania', 'Pennsylvanie', 'Pensilvania'), PR: named('Puerto Rico', 'Porto Rico'), RI: named('Rhode Island'), SC: named('South Carolina', 'Caroline du Sud', 'Carolina del Sur'), SD: named('South Dakota', 'Dakota du Sud', 'Dakota del Sur'),
    TN: named('Tennessee'), TX: named('Texas'), UT: named('Utah'), VT: named('Vermont'), VA: named('Virginia', 'Virginie'), WA: named('Washington'), WV: named('West Virginia', 'Virginie-Occidentale', 'Virginia Occidental'), WI: named('Wisconsin'), WY: named('Wyoming'),
  },
  CA: {
    AB: named('Alberta'), BC: named('British Columbia', 'Colombie-Britannique', 'Columbia Británica'), MB: named('Manitoba'), NB: named('New Brunswick', 'Nouveau-Brunswick', 'Nuevo Brunswick'), NL: named('Newfoundland and Labrador', 'Terre-Neuve-et-Labrador', 'Terranova y Labrador'),
    NT: named('Northwest Territories', 'Territoires du Nord-Ouest', 'Territorios del Noroeste'), NS: named('Nova Scotia', 'Nouvelle-Écosse', 'Nueva Escocia'), NU: named('Nunavut'), ON: named('Ontario'), PE: named('Prince Edward Island', 'Île-du-Prince-Édouard', 'Isla del Príncipe Eduardo'), QC: named('Québec', 'Québec', 'Quebec'), SK: named('Saskatchewan'), YT: named('Yukon', 'Yukon', 'Yukón'),
  },
};
