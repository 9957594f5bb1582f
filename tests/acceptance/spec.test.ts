import {screen} from '@testing-library/react-native';
import {Linking, Share} from 'react-native';

import {days, endingAt, sampleCell, sampleMarker, scriptedReading} from 'tests/sampleData';
import {HOUR, phone, START} from 'tests/support/phone';
import {addPlace, button, confirm, dragTo, flip, isOn, openDetail, openTab, press, refresh, review, seasonText, tap, textOf, type} from 'tests/support/user';
import {notation} from 'tests/support/words';

const pointsIn = testID => screen.getByTestId(testID).props.d.match(/[ML]/g).length;

describe('acceptance checks', () => {
  test('1. Fresh install: the empty state appears, and nothing is asked for or sent', async () => {
    await phone.launch();
    expect(screen.getByText('No watchpoints yet')).toBeOnTheScreen();
    expect(button('Add')).toBeEnabled();
    expect(phone.system.prompts).toBe(0);
    expect(phone.standIn.requests).toEqual([]);
    expect(phone.system.registered.size).toBe(0);
  });

  test('2. Fetch and save: the cell and its distance show, and Save becomes enabled', async () => {
    await phone.launch();
    await review('Bonn');
    expect(screen.getByText('50.7374, 7.0982')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bonn, North Rhine-Westphalia, Germany');
    expect(button('Save')).toBeDisabled();

    await press('Fetch river cell');
    expect(await screen.findByText('50.725, 7.075')).toBeOnTheScreen();
    expect(screen.getByText('2.1 km')).toBeOnTheScreen();
    expect(screen.queryByText('Cell may represent a different river.')).toBeNull();
    expect(phone.standIn.requests.slice(0, 2).map(url => url.pathname + url.search)).toEqual([
      '/v1/search?name=Bonn&count=10&language=en&format=json',
      '/v1/flood?latitude=50.73743&longitude=7.09821&daily=river_discharge,river_discharge_median,river_discharge_p25,river_discharge_p75&past_days=92&forecast_days=30',
    ]);

    await press('Save');
    await seasonText();
    await press('Back');
    const row = textOf('watchpoint-row');
    await phone.launch();
    expect(textOf('watchpoint-row')).toBe(row);
    expect(row).toMatch(/^Bonn, North Rhine-Westphalia, Germany [\d,]+ m³\/s \d+% of median/);
  });

  test('3. Distance warning: a cell 7 km away is flagged on Review, and stays flagged', async () => {
    await phone.launch();
    await review('Seven Mile Ford');
    await press('Fetch river cell');
    expect(await screen.findByText('Cell may represent a different river.')).toBeOnTheScreen();
    expect(screen.getByText('7.0 km')).toBeOnTheScreen();
    await press('Save');
    await refresh();
    expect(textOf('context-card')).toMatch(/Cell may represent a different river\..*7\.0 km/);
  });

  test('4. Ribbon: 92 history days, a divider, and 30 forecast days with a shaded range', async () => {
    await phone.launch();
    await addPlace('Bonn');
    expect(pointsIn('plot-history')).toBe(92);
    expect(pointsIn('plot-forecast')).toBe(30);
    expect(pointsIn('plot-range')).toBe(60);
    expect(screen.getByTestId('plot-divider')).toBeOnTheScreen();
    expect(screen.getByText('Today')).toBeOnTheScreen();
    expect(screen.getByText(/not an official gauge/)).toBeOnTheScreen();
    expect(screen.getByRole('link', {name: /Open-Meteo\.com/})).toBeOnTheScreen();
  });

  test('5. Scrubbing: a drag to a forecast day shows its median, p25 and p75', async () => {
    phone.store([{reading: scriptedReading({...endingAt(110), median: [...days(29, 120), 200]}, START)}]);
    await phone.launch();
    await openDetail();
    expect(textOf('ribbon-readout')).toBe('Sun 22 Nov · history 110 m³/s 110% of the recent median');
    await dragTo(1);
    expect(textOf('ribbon-readout')).toBe('Tue 22 Dec · forecast median 200 m³/s Middle half (p25–p75): 160–240');
    await dragTo(0);
    expect(textOf('ribbon-readout')).toMatch(/^Sun 23 Aug · history 100 m³\/s/);
  });

  test('6. High relative band: after a refresh at 160% the card says so', async () => {
    phone.store([{}]);
    await phone.launch();
    await openDetail();
    expect(textOf('band-chip')).toBe('Steady');
    phone.standIn.script(sampleCell(0), endingAt(160));
    await refresh();
    expect(textOf('band-chip')).toBe('High relative');
    expect(textOf('context-card')).toContain('Evidence prompt High relative Latest 160 m³/s 22 Nov Recent median 100 m³/s last 92 days Of median 160% 1 day +60% 3 days +60%');
  });

  test('7. Compare limit: with four chosen, the fifth is disabled on Detail and in the picker', async () => {
    phone.store([{compareSlot: 1}, {compareSlot: 2}, {compareSlot: 3}, {compareSlot: 4}, {}]);
    await phone.launch();
    await openDetail(4);
    expect(button('Add to compare')).toBeDisabled();
    await press('Back');
    await openTab('Compare');
    await press('Pick watchpoints');
    expect(screen.getByRole('checkbox', {name: /Reach 5/})).toBeDisabled();

    await tap(screen.getByRole('checkbox', {name: /Reach 2/}));
    await tap(screen.getByRole('checkbox', {name: /Reach 5/}));
    await press('Done');
    expect(screen.getAllByTestId('compare-row').map(row => textOf(row).slice(0, 7))).toEqual(['Reach 1', 'Reach 5', 'Reach 3', 'Reach 4']);
  });

  test('8. Offline cache: a failed refresh shows the last good time, and the brief comes from the cache', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});
    phone.store([{reading: scriptedReading(endingAt(160), START - 2 * HOUR), note: 'Ask for the gate code'}]);
    await phone.launch();
    await openDetail();
    phone.system.isConnected = false;
    phone.standIn.misbehave('drop');
    await refresh();
    expect(screen.getByText(`Refresh failed. There was no connection. Last good data: ${notation.time(START - 2 * HOUR)}.`)).toBeOnTheScreen();
    expect(textOf('context-card')).toContain('160%');

    await press('Share brief', 'Share');
    const brief = textOf('brief-text');
    expect(brief).toContain('160 m³/s on Sun 22 Nov 2026, 160% of its recent median.');
    expect(brief).toContain('Refresh failed.');
    expect(brief).not.toContain('gate code');
    expect(share).toHaveBeenLastCalledWith({message: brief});
  });

  test('9. Single notification: a background run at 155% notifies once, and after a restart one at 158% does not', async () => {
    phone.store([{name: 'Mill weir', marker: sampleMarker()}]);
    phone.system.permission = 'granted';
    await phone.launch();
    await openTab('Settings');
    await flip('Background checks', true);
    await phone.settle();

    phone.standIn.script(sampleCell(0), endingAt(155));
    await phone.runTaskFromColdStart();
    expect(phone.system.sent).toEqual([
      {title: 'Sample data · Mill weir: crossed above your 150% marker', body: '155% of recent median (155 m³/s) on 22 Nov. This is modeled, not an official warning.'},
    ]);

    phone.standIn.script(sampleCell(0), endingAt(158));
    await phone.runTaskFromColdStart();
    expect(phone.system.sent).toHaveLength(1);
    await phone.launch();
    expect(textOf('watchpoint-row')).toContain('158% of median');
  });

  test('10. Permission denied: the toggle reverts, and a message links to system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    phone.store([{}]);
    phone.system.answerToPrompt = 'denied';
    await phone.launch();
    await openDetail();
    await press('Marker');
    expect(screen.queryByText(/system settings/)).toBeNull();
    await flip('Notify', true);
    expect(await screen.findByText(/Allow them in system settings/)).toBeOnTheScreen();
    expect(isOn('Notify')).toBe(false);
    await press('Open system settings');
    expect(openSettings).toHaveBeenCalled();

    await type('Percent of median', '200');
    await press('Save');
    expect(await screen.findByText('Above 200% · notify off')).toBeOnTheScreen();
  });

  test('11. Delete: the watchpoint, its note and its compare slot are all gone', async () => {
    phone.store([{note: 'Gauge at the road bridge', compareSlot: 1, marker: sampleMarker()}]);
    await phone.launch();
    await openDetail();
    expect(screen.getByText('Gauge at the road bridge')).toBeOnTheScreen();
    await press('Delete', 'Cancel');
    expect(phone.system.storage.size).toBe(4);

    await confirm('Delete');
    expect(await screen.findByText('No watchpoints yet')).toBeOnTheScreen();
    await openTab('Compare');
    expect(screen.getByText('Pick up to four watchpoints.')).toBeOnTheScreen();
    expect([...phone.system.storage.keys()]).toEqual([]);
  });
});
