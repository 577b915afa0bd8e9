import type { BazaarUpdate } from '../../src/api/generated';
import type { TeamFields } from './team';

interface ItemCategory {
  descriptions: string[];
  details: string[];
  sizes: string[];
  /** Multiples of 50. */
  priceRangeCents: [min: number, max: number];
}

/** The texts and prices from which a sample bazaar is generated. */
export interface SampleContent {
  settings: BazaarUpdate;
  members: TeamFields;
  registerNames: string[];
  firstNames: string[];
  lastNames: string[];
  payoutNotes: string[];
  categories: ItemCategory[];
}

function splitList(text: string): string[] {
  return text.split(/,\s+/);
}

export const childrenContent: SampleContent = {
  settings: { name: 'Riverside Kids Sale', type: 'children', commissionPct: 20, labelFeeCents: 10 },
  members: {
    organizer: { displayName: 'Maria Keller' },
    cashier: { displayName: 'Jonas Weber' },
    helper: { displayName: 'Priya Nair' },
  },
  registerNames: ['Entrance', 'Main hall', 'Stage', 'Toy corner'],
  firstNames: splitList(`Anna, Ben, Chloe, David, Elif, Felix, Grace, Hannah, Isaac, Julia, Kenji,
    Laura, Mateo, Nora, Omar, Paula, Ruth, Sofia, Tom, Vera, Will, Yasmin, Zoë`),
  lastNames: splitList(`Becker, Okafor, Nguyen, Rossi, Yilmaz, Hartmann, O'Brien, Kowalski, Patel,
    Müller, Sato, Lindqvist, García, Dubois, Haddad, Novak, Clarke, Jansen, Silva`),
  payoutNotes: ['Cash at pickup', 'Bank transfer, please', 'Donates unsold items'],
  categories: [
    {
      descriptions: splitList('T-shirt, Leggings, Bodysuit, Pajamas, Shorts, Swimsuit, Sun hat'),
      details: splitList('striped, blue, yellow, dinosaurs, flowers, organic cotton'),
      sizes: splitList('62, 68, 74, 80, 86, 92, 98, 104'),
      priceRangeCents: [100, 400],
    },
    {
      descriptions: splitList('Rain jacket, Jeans, Hoodie, Summer dress, Fleece vest, Snowsuit'),
      details: splitList('navy, red, green, gray, lined, like new'),
      sizes: splitList('92, 98, 104, 110, 116, 122, 128, 140'),
      priceRangeCents: [300, 1200],
    },
    {
      descriptions: splitList('Rain boots, Sneakers, Sandals, Winter boots, Slippers'),
      details: splitList('blue, pink, brown, barely worn'),
      sizes: splitList('22, 24, 26, 28, 30, 33'),
      priceRangeCents: [250, 1400],
    },
    {
      descriptions: splitList('Picture book, Jigsaw puzzle, Memory game, Audio book, Play set'),
      details: splitList('farm, pirates, space, fire station, animals'),
      sizes: [''],
      priceRangeCents: [100, 800],
    },
    {
      descriptions: splitList('Wooden train set, Doll stroller, Scooter, Baby carrier, Toy garage'),
      details: splitList('with box, like new, small scratches'),
      sizes: [''],
      priceRangeCents: [600, 2500],
    },
  ],
};

export const bicycleContent: SampleContent = {
  ...childrenContent,
  settings: {
    name: 'Cycling Club Bike Bazaar',
    type: 'bicycle',
    commissionPct: 10,
    labelFeeCents: 100,
    allowPriceOverride: true,
  },
  categories: [
    {
      descriptions: splitList('City bike, Road bike, Mountain bike, Touring bike, Gravel bike'),
      details: splitList('7 gears, 21 gears, disc brakes, new tires, with rack'),
      sizes: splitList('48 cm, 52 cm, 56 cm, 60 cm'),
      priceRangeCents: [8000, 65000],
    },
    {
      descriptions: splitList("Children's bike, BMX bike"),
      details: splitList('red, blue, with lights, with stand'),
      sizes: splitList('16", 20", 24"'),
      priceRangeCents: [3000, 16000],
    },
    {
      descriptions: splitList('Helmet, Cycling jersey, Gloves'),
      details: splitList('black, white, like new'),
      sizes: splitList('S, M, L'),
      priceRangeCents: [500, 3000],
    },
  ],
};

/** Long names and large amounts, to show where a layout clips. */
export const germanContent: SampleContent = {
  settings: {
    name: 'Großer Frühjahrsbasar des Fördervereins Sankt Bartholomäus',
    type: 'bicycle',
    commissionPct: 17.5,
    labelFeeCents: 150,
  },
  members: {
    organizer: { displayName: 'Annemarie Freifrau von Schönburg-Waldenfels' },
    cashier: { displayName: 'Maximilian Oberhuber-Breitenstein' },
    helper: { displayName: 'Konstantina Papadopoulou-Weißmüller' },
  },
  registerNames: ['Haupteingang Mehrzweckhalle links', 'Gemeindesaal Obergeschoss', 'Außenkasse'],
  firstNames: splitList('Marie-Christine, Hans-Jürgen, Friederike, Karl-Theodor, Elisabeth'),
  lastNames: splitList(`Müller-Lüdenscheidt, Schwarzenberger-Großkopf, von Hohenlohe-Langenau,
    Wiesenthal-Przybylski, Özdemir-Kleinschmidt, Rothenbücher, Niederstraßer-Baumgärtner`),
  payoutNotes: ['Auszahlung bitte ausschließlich an die Schwiegermutter, Abholung am Sonntagabend'],
  categories: [
    {
      descriptions: splitList(`Elektro-Lastenfahrrad, Kinderfahrradanhänger,
        Vollcarbon-Zeitfahrmaschine, Tiefeinsteiger-Trekkingrad`),
      details: splitList('mit Hochleistungsakkumulator, werkstattgeprüft, mit Regenschutzverdeck'),
      sizes: splitList('Rahmen 56 cm, 27,5 Zoll, Einheitsgröße'),
      priceRangeCents: [95000, 999950],
    },
  ],
};
