import {NAMESAKES} from 'standIn/namesakes';
import {TOWNS} from 'standIn/places';
import {json, Reply} from 'standIn/reply';

const fold = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** Like the real one: no trimming, a region only after a comma and in full, and no empty or zero fields. */
export const answerSearch = (params: URLSearchParams, qualifiesAfterLimit: boolean): Reply => {
  const [name = '', qualifier] = fold(params.get('name') ?? '').split(',');
  const count = Number(params.get('count') ?? 10);
  const results = [...TOWNS, ...NAMESAKES]
    .map(({terrain, ...town}, index) => ({id: index + 1, ...town}))
    .filter(town => (name.length > 2 ? fold(town.name).startsWith(name) : fold(town.name) === name))
    .slice(0, qualifiesAfterLimit ? count : undefined)
    .filter(town => qualifier === undefined || [town.admin1, town.country].some(part => part && fold(part) === qualifier.trim()))
    .slice(0, count)
    .map(town => Object.fromEntries(Object.entries(town).filter(([, value]) => value)));
  return json({...(results.length > 0 && {results}), generationtime_ms: 0.5});
};
