import type { IconName } from '../components/common/Icon';

export type TabRoutes = Record<'Spotter' | 'Map' | 'About', undefined>;

export const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Spotter: 'binoculars',
  Map: 'map-outline',
  About: 'information-outline',
};
