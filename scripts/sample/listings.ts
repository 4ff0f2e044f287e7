/** Invents plausible rentals. */
import type { Property } from '../../src/types/catalog';
import type { Random } from '../lib/random';
import { lotFinder } from './lots';
import type { Waterfront } from './waterfront';

type Listing = Record<keyof Property, string | number | boolean>;

const words = (list: string) => list.split(', ') as [string, ...string[]];

const AGENCIES = words(
  'loonlight, loonlight, loonlight, paddlewick, paddlewick, fernhollow, fernhollow',
);
const THEMES = words(
  'Acorn, Aspen, Barefoot, Bear Paw, Birch, Black Cherry, Blue Heron, Bluegill, Bobcat, Boulder, Campfire, Canoe, Cattail, Cedar, Chestnut, Chickadee, Copper, Daybreak, Dogwood, Dragonfly, Driftwood, Eagle, Ember, Evergreen, Firefly, Foxglove, Goldfinch, Hammock, Hemlock, Hickory, Huckleberry, Juniper, Kingfisher, Lantern, Laurel, Lazy Day, Mallard, Maple, Misty, Moonrise, Mossy Rock, North Star, Osprey, Otter, Pinecone, Red Fox, Ripple, Sandpiper, Snowshoe, Spruce, Stillwater, Sugar Bush, Sunfish, Sunset, Tall Oak, Timber, Trillium, Walleye, Whitetail, Wood Duck',
);
const HOMES = words(
  'Cabin, Chalet, Cottage, Escape, Haven, Hideaway, House, Lodge, Nest, Place, Retreat, Roost',
);
const ON_WATER = words('Bay, Cove, Harbor, Landing, Point, Shores');
const INLAND = words('Glen, Hill, Hollow, Lookout, Ridge, Woods');
const BLOCKS = words('Commons, Court, Terrace, Villas');
const HOUSE_BEDROOMS = [
  2, 2, 3, 3, 3, 3, 4, 4, 4, 4, 4, 5, 5, 5, 5, 6, 6, 7, 8,
] as const;
const UNIT_BEDROOMS = [0, 1, 1, 2, 2, 2, 3, 3] as const;
const PET_POLICIES = [
  'allowed',
  'allowed',
  'allowed',
  'notAllowed',
  'notAllowed',
  'notAllowed',
  'notAllowed',
  'onRequest',
  'unknown',
] as const;
const CONDO_SHARE = 0.015;

export function inventListings(
  count: number,
  shore: Waterfront,
  random: Random,
): Listing[] {
  const findLot = lotFinder(shore, random);
  const whole = (least: number, most: number) =>
    Math.floor(random.between(least, most + 1));
  const names = new Set<string>();
  const listings: Listing[] = [];

  function newName(endings: [string, ...string[]]): string {
    const name = `${random.pick(THEMES)} ${random.pick(endings)}`;
    if (names.has(name)) {
      return newName(endings);
    }
    names.add(name);
    return name;
  }

  while (listings.length < count) {
    const lakefront = random.chance(0.5);
    const { lat, lon } = findLot(lakefront);
    const isBlock = random.chance(CONDO_SHARE);
    const name = newName(
      isBlock ? BLOCKS : [...HOMES, ...(lakefront ? ON_WATER : INLAND)],
    );
    const units = isBlock ? whole(4, 10) : 1;

    for (let unit = 1; unit <= units && listings.length < count; unit++) {
      const title = isBlock ? `${name} #${unit}` : name;
      const agencyId = random.pick(AGENCIES);
      const isGrand = !isBlock && random.chance(0.015);
      const bedrooms = isGrand
        ? whole(9, 10)
        : random.pick<number>(isBlock ? UNIT_BEDROOMS : HOUSE_BEDROOMS);
      listings.push({
        id: `p-${String(listings.length + 1).padStart(4, '0')}`,
        agencyId,
        title,
        lat: lat.toFixed(6),
        lon: lon.toFixed(6),
        bedrooms,
        baths: Math.max(1, Math.round(bedrooms * random.between(1.1, 2.1)) / 2),
        sleeps: Math.max(2, 2 * (bedrooms + whole(0, 1))),
        petPolicy: random.pick(PET_POLICIES),
        lakefront,
        listingUrl: `https://${agencyId}.example/rentals/${title.toLowerCase().replace(/\W+/g, '-')}`,
        sourceUpdated: new Date(Date.UTC(2026, 8, whole(1, 120)))
          .toISOString()
          .slice(0, 10),
      });
    }
  }
  return listings;
}
