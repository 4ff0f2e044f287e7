/** Each file's columns: what else people call them, and how their cells are read. */
import type { Agency, Property } from '../../src/types/catalog';
import * as cell from './cells';

export interface Column {
  read: cell.CellReader;
  synonyms: string[];
  optional?: true;
}

const petPolicy = cell.phrases([
  [
    'allowed',
    'Allowed, yes, y, true, pets allowed, dogs allowed, pet friendly, dog friendly, pets welcome, dogs welcome, pets ok, dogs ok, dogs only',
  ],
  [
    'notAllowed',
    'No pets, no, n, false, not allowed, no dogs, no pets allowed, no dogs allowed, pets not allowed, not pet friendly, not dog friendly',
  ],
  [
    'onRequest',
    'On request, by request, upon request, pets on request, by arrangement, pets by arrangement, pets considered, with approval, case by case, ask',
  ],
  ['unknown', 'Unknown, not listed, not stated, n/a'],
]);

const lakefront = cell.phrases([
  [true, 'Yes, y, true, 1, lakefront, waterfront'],
  [
    false,
    'No, n, false, 0, not lakefront, lake access, lake view, lake area, off lake',
  ],
]);

export const AGENCY_COLUMNS: Record<keyof Agency, Column> = {
  id: { read: cell.text, synonyms: ['agency id', 'code'] },
  name: { read: cell.text, synonyms: ['agency name', 'agency', 'full name'] },
  shortName: {
    read: cell.text,
    synonyms: ['short', 'abbreviation'],
    optional: true,
  },
  color: { read: cell.color, synonyms: ['colour', 'hex', 'pin color'] },
  websiteUrl: { read: cell.link, synonyms: ['website', 'url', 'site', 'link'] },
};

export const LISTING_COLUMNS: Record<keyof Property, Column> = {
  id: { read: cell.text, synonyms: ['listing id', 'property id'] },
  agencyId: { read: cell.text, synonyms: ['agency', 'agency name'] },
  title: {
    read: cell.text,
    synonyms: ['name', 'headline', 'property', 'property name', 'listing name'],
  },
  lat: { read: cell.degrees('N', 'S'), synonyms: ['latitude'] },
  lon: { read: cell.degrees('E', 'W'), synonyms: ['longitude', 'long', 'lng'] },
  bedrooms: { read: cell.bedrooms, synonyms: ['beds', 'br', 'bedroom'] },
  baths: { read: cell.baths, synonyms: ['bathrooms', 'ba', 'bath'] },
  sleeps: {
    read: cell.wholeNumber,
    synonyms: ['guests', 'max guests', 'occupancy', 'max occupancy'],
  },
  petPolicy: {
    read: petPolicy,
    synonyms: ['pets', 'pets allowed', 'pet friendly'],
    optional: true,
  },
  lakefront: { read: lakefront, synonyms: ['waterfront'] },
  listingUrl: {
    read: cell.link,
    synonyms: ['url', 'link', 'listing link'],
    optional: true,
  },
  sourceUpdated: {
    read: cell.date,
    synonyms: ['updated', 'last updated', 'date updated'],
  },
};
