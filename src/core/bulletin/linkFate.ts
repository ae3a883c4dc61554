/** The host of an https address without its "www.", or null for any other address. */
export function siteOf(url: string): string | null {
  return /^https:\/\/(?:www\.)?([^/?#@\\]+)(?:[/?#]|$)/i.exec(url)?.[1]?.toLowerCase() ?? null;
}

/** Web pages, mail and calls. A page gets to start no other app. */
export const mayLeaveFor = (url: string): boolean => /^(https?|mailto|tel):/i.test(url);

interface PageRequest {
  url: string;
  /** False for a frame within the page. Android does not say. */
  isTopFrame?: boolean;
}

/** Only the bulletin's own site shows under our title, so nothing else can pass for it. */
export function linkFate(bulletinUrl: string, { url, isTopFrame }: PageRequest) {
  const site = siteOf(url);
  if (isTopFrame === false) return site || url.startsWith('about:') ? 'load' : 'drop';
  if (site && site === siteOf(bulletinUrl)) return 'load';
  return mayLeaveFor(url) ? 'leave' : 'drop';
}
