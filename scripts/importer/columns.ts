/** Each file's columns: what else people call them, and how their cells are read. */
import {
  agencySchema,
  propertySchema,
} from '../../src/services/catalog/schema';
import type { Agency, Property } from '../../src/types/catalog';
import { latitude, longitude, type Coordinate } from './cells/coordinate';
import { baths, bedrooms, guests, wholeNumber } from './cells/counts';
import { dateColumn, isDate } from './cells/date';
import { petPolicy } from './cells/petPolicy';
import { lakefront, orCheckMarks, status, yesOrNo } from './cells/phrases';
import type { CellReader } from './cells/reading';
import { color, text, webPage, website } from './cells/text';
import type { Columns } from './table/sheet';

export interface ListingFields extends Omit<Property, 'lat' | 'lon'> {
  lat: Coordinate;
  lon: Coordinate;
  fullBaths: number;
  threeQuarterBaths: number;
  halfBaths: number;
  status: 'active' | 'inactive';
  active: boolean;
  inactive: boolean;
}

const list = (words: string) => words.split(', ');

/** Each pattern, with each of the words in place of its star. */
const expand = (patterns: string, words: string) =>
  list(patterns).flatMap(pattern =>
    list(words).map(word => pattern.replace('*', word)),
  );

const ofListing = (words: string) =>
  expand('listing *, property *, rental *, unit *, home *', words);

export const countOf = (words: string) =>
  expand(
    '*, number of *, no of *, no *, num of *, num *, * count, * number, total *, * total',
    words,
  );

const BATHS = 'baths, bath, bathrooms, bathroom, ba';

const bathsOfSize = (sizes: string) =>
  list(sizes)
    .flatMap(size => expand(`${size} *, * ${size}`, BATHS))
    .flatMap(countOf);

const readsWith = (read: CellReader<unknown>) => (cell: string) =>
  'value' in read(cell);

export const AGENCY_COLUMNS: Columns<Agency> = {
  id: { read: text, headings: [['agency id'], ['code']] },
  name: { read: text, headings: [list('agency name, agency, full name')] },
  shortName: {
    read: text,
    headings: [list('short, abbreviation')],
    mayBeEmpty: true,
  },
  color: {
    read: color,
    headings: [list('colour, hex, pin color')],
    rule: agencySchema.shape.color,
    recognize: cell => /^#?[\dA-F]{3,6}$/i.test(cell),
  },
  websiteUrl: {
    read: website,
    headings: [list('website, url, site, link')],
    recognize: readsWith(website),
  },
};

export const LISTING_COLUMNS: Columns<ListingFields> = {
  id: {
    read: text,
    headings: [
      list('listing id, property id'),
      ofListing('id, code'),
      expand('listing *, property *', 'number, no'),
    ],
  },
  agencyId: {
    read: text,
    headings: [
      list('agency, agency name'),
      list('rental agency, rental company, management company'),
    ],
  },
  title: {
    read: text,
    headings: [ofListing('title, name'), list('name, headline, property')],
  },
  lat: {
    read: latitude,
    headings: [['latitude'], expand('gps *, property *', 'lat, latitude')],
    recognize: readsWith(latitude),
  },
  lon: {
    read: longitude,
    headings: [
      list('longitude, long, lng'),
      expand('gps *, property *', 'lon, long, lng, longitude'),
    ],
  },
  bedrooms: {
    read: bedrooms,
    headings: [countOf('bedrooms, bedroom, bdrms, br, brs')],
    rule: propertySchema.shape.bedrooms,
  },
  baths: {
    read: baths,
    headings: [countOf(BATHS), ['bathrooms text']],
    rule: propertySchema.shape.baths,
  },
  fullBaths: { read: wholeNumber, headings: [bathsOfSize('full')] },
  threeQuarterBaths: {
    read: wholeNumber,
    headings: [bathsOfSize('three quarter, 3/4')],
    mayBeEmpty: true,
  },
  halfBaths: {
    read: wholeNumber,
    headings: [
      [
        ...bathsOfSize('half, 1/2, partial'),
        ...countOf('powder rooms, powder room, half'),
      ],
    ],
    mayBeEmpty: true,
  },
  sleeps: {
    read: guests,
    headings: [
      [
        'accommodates',
        ...expand('max *, maximum *, * max', 'guests, occupancy, sleeps'),
      ],
      [...countOf('guests'), ...list('occupancy, capacity, person capacity')],
    ],
    rule: propertySchema.shape.sleeps,
  },
  petPolicy: {
    readerFor: orCheckMarks(petPolicy, 'allowed', 'unknown'),
    headings: [
      list('pets, pets allowed, pet friendly, allows pets, pets ok'),
      list('dogs, dogs allowed, dog friendly'),
    ],
    mayBeEmpty: true,
  },
  lakefront: {
    readerFor: orCheckMarks(lakefront, true, false),
    headings: [['is lakefront'], list('waterfront, is waterfront')],
    recognize: readsWith(lakefront),
  },
  listingUrl: {
    read: webPage,
    headings: [
      ofListing('url, link, page'),
      list('url, link'),
      list('web page, website'),
    ],
    mayBeEmpty: true,
    recognize: readsWith(webPage),
  },
  sourceUpdated: {
    readerFor: dateColumn,
    headings: ['updated, update', 'modified, scraped'].map(words =>
      expand('*, last *, date *, * date, last * date, * at, * on', words),
    ),
    recognize: isDate,
  },
  status: {
    read: status,
    headings: [ofListing('status'), list('current status, active status')],
  },
  active: {
    readerFor: orCheckMarks(yesOrNo, true, false),
    headings: [list('is active, is listed, is published')],
  },
  inactive: {
    readerFor: orCheckMarks(yesOrNo, true, false),
    headings: [expand('*, is *', 'inactive, archived, deleted, delisted')],
    mayBeEmpty: true,
  },
};
