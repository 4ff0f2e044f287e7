/** The words of the About screen. */
import type { Message } from '../components/common/Banner';
import { countText, dateText } from '../services/wording';
import type { Catalog } from '../types/catalog';

const SAMPLE_SOURCE: Message = {
  icon: 'flask-outline',
  title: 'Sample listings, not real rentals',
  hint: 'Every listing and agency in this version is invented, along a shoreline © OpenStreetMap contributors. A label may fall on a private home.',
};

const REAL_SOURCE: Message = {
  icon: 'home-search-outline',
  title: 'From public listings',
  hint: 'Property details come from the agencies’ public listing pages. Current details, availability and booking are on each agency’s site.',
};

const SHORELINE_CREDIT: Message = {
  icon: 'waves',
  title: 'Shoreline',
  hint: '© OpenStreetMap contributors, under the Open Database License (ODbL).',
};

export function aboutSections({
  dataVersion,
  shoreline,
}: Catalog): Record<string, Message[]> {
  const { sample, builtAt, propertyCount, version } = dataVersion;
  return {
    Listings: [
      {
        icon: 'flag-outline',
        title: 'Independent',
        hint: 'This app is not affiliated with any rental agency.',
      },
      sample ? SAMPLE_SOURCE : REAL_SOURCE,
      {
        icon: 'calendar-blank-outline',
        title: `Data as of ${dateText(builtAt)}`,
        hint: `${countText(propertyCount, 'property', 'properties')}, data version ${version}. New data comes with app updates.`,
      },
    ],
    Privacy: [
      {
        icon: 'shield-check-outline',
        title: 'No accounts, ads or tracking',
        hint: 'The camera and your location are used only on this phone, and are never recorded or uploaded. The app saves your filters and preferences.',
      },
      {
        icon: 'cloud-outline',
        title: 'What Mapbox receives',
        hint: 'The Map loads its imagery from Mapbox, and keeps a copy on this phone. Mapbox sees your IP address and the area shown, which is around you after “Locate me”. It also counts each use, with a random identifier and basic phone details. Its location telemetry is turned off.',
      },
    ],
    Credits: [
      {
        icon: 'map-outline',
        title: 'Map',
        hint: '© Mapbox. © OpenStreetMap contributors, under the Open Database License. Satellite imagery © Maxar.',
      },
      ...(shoreline && !sample ? [SHORELINE_CREDIT] : []),
      {
        icon: 'format-font',
        title: 'Type and icons',
        hint: 'Barlow, under the SIL Open Font License. Material Design Icons, under the Apache License 2.0.',
      },
    ],
  };
}
