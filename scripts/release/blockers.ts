import { webLinkHost } from '../../src/services/webLink';
import { countText } from '../../src/services/wording';
import type { Catalog } from '../../src/types/catalog';

function agencyBlockers({ agencies, properties }: Catalog): string[] {
  return agencies.flatMap(({ id, name }) => {
    const listings = properties.filter(({ agencyId }) => agencyId === id);
    if (listings.length === 0) {
      return `${name} has no listings. Import every agency's file in one command.`;
    }
    return listings.some(({ listingUrl }) => webLinkHost(listingUrl))
      ? []
      : `${name} has no listing with a link. Give its file a listingUrl column.`;
  });
}

/** Every reason why this catalog and token must not be released. */
export function releaseBlockers(
  catalog: Catalog | null,
  token: string | undefined,
): string[] {
  const placeholders = [
    ...(catalog?.agencies.map(({ websiteUrl }) => websiteUrl) ?? []),
    ...(catalog?.properties.map(({ listingUrl }) => listingUrl) ?? []),
  ].filter(url => webLinkHost(url)?.endsWith('.example'));

  return [
    !catalog && 'The catalog is missing or not valid. Run npm run data:import.',
    catalog?.dataVersion.sample &&
      'The catalog is marked as a sample. Import real listings with npm run data:import.',
    catalog &&
      (!catalog.shoreline || catalog.shoreline.sketch) &&
      'The catalog has no real shoreline. Import one with --shoreline, as docs/data.md describes.',
    ...(catalog ? agencyBlockers(catalog) : []),
    placeholders.length > 0 &&
      `The catalog holds ${countText(placeholders.length, '.example link')}, such as ${placeholders[0]}`,
    !token &&
      'MAPBOX_PUBLIC_TOKEN is missing. Copy .env.example to .env and fill it in.',
    token &&
      !token.startsWith('pk.') &&
      'MAPBOX_PUBLIC_TOKEN must begin with "pk.". A secret token must never ship in an app.',
  ].filter(
    blocker => typeof blocker === 'string' && blocker !== '',
  ) as string[];
}
