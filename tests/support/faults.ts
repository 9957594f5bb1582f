/** Faults for the stand-in that spoil its right reply. */
export const editText = edit => right => ({...right, body: edit(right.body)});
export const editJson = edit => editText(body => JSON.stringify(edit(JSON.parse(body))));
export const editDaily = edit => editJson(reply => ({...reply, daily: {...reply.daily, ...edit(reply.daily)}}));

export const cellsIn = url => url.searchParams.get('latitude').split(',').length;
export const isSeasonRequest = url => url.searchParams.has('start_date');
export const isLookAround = url => url.searchParams.get('forecast_days') === '0';
