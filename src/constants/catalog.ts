/** The catalog's name in the app's bundle, and under assets/catalog/. */
export const CATALOG_FILE = 'catalog.json';
