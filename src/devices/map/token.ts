import { MAPBOX_PUBLIC_TOKEN } from '@env';

/** Written in at build time, from .env or the environment. */
export const MAPBOX_TOKEN = MAPBOX_PUBLIC_TOKEN;
