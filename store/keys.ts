import {IS_SAMPLE} from 'network/hosts';
import {Watchpoint} from 'types/records';

const PREFIX = IS_SAMPLE ? 'sample/' : 'river/';

/** These describe one river, so their keys change with it. */
export const CACHE_KINDS = ['series', 'season'] as const;
/** What a watchpoint owns besides its record. An unreadable record moves to `damaged-…` before a new one replaces it. */
export const OWNED_KINDS = [...CACHE_KINDS, 'note', 'damaged-note', 'damaged-watchpoint'] as const;

export type Owner = Pick<Watchpoint, 'id' | 'cellVersion'>;

export const SETTINGS_KEY = `${PREFIX}settings`;

export const recordKey = (kind: 'watchpoint' | (typeof OWNED_KINDS)[number], {id, cellVersion}: Owner): string =>
  `${PREFIX}${kind}/${id}${cellVersion > 0 && CACHE_KINDS.some(cache => cache === kind) ? `/${cellVersion}` : ''}`;

export const isOurKey = (key: string): boolean => key.startsWith(PREFIX);

export const splitKey = (key: string): {kind: string; id: string} => {
  const [kind = '', id = ''] = key.slice(PREFIX.length).split('/');
  return {kind, id};
};
