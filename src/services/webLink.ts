// React Native's URL class accepts nearly anything, so it cannot judge this.
const WEB_LINK =
  /^https?:\/\/((?:[a-z0-9-]+\.)+[a-z][a-z0-9-]+)\.?(?::\d+)?(?:[/?#]\S*)?$/i;

/** The host of an http or https address, and null for anything else. */
export function webLinkHost(url: string | undefined): string | null {
  return WEB_LINK.exec(url ?? '')?.[1]?.toLowerCase() ?? null;
}
