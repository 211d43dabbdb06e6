import {screen} from '@testing-library/react-native';
import {pressButton, pressControl} from '../../../test/interactions';
import {openApi} from '../../../test/openApi';
import {renderScreen} from '../../../test/render';
import {buildBars, FIGURES} from '../figures';
import {OverviewScreen} from '../OverviewScreen';

const buildFigures = (visitCount, noShowRate, bookedShare) => ({
  visitCount,
  noShowRate,
  bookedShare,
  recallsDueCount: 0,
});
const buildSeries = (total, ...weeks) => ({
  total: buildFigures(...total),
  weeks: weeks.map((week) => buildFigures(...week)),
});

const OVERVIEW = {
  weekStarts: ['2027-03-08', '2027-03-15'],
  practice: buildSeries([4, 0.4, 0.2778], [2, 0.5, 0.3], [2, 0, 0.25]),
  optometrists: [
    {id: 'adams', displayName: 'Dr. Adams', ...buildSeries([3, 0.25, 0.4167], [2, 0.3333, 0.5], [1, 0, 0.25])},
    {id: 'baker', displayName: 'Dr. Baker', ...buildSeries([1, 1, 0.2083], [0, 1, 0.1667], [1, null, 0.25])},
  ],
};

function renderOverview(overview = OVERVIEW) {
  jest.setSystemTime(new Date('2027-03-17T16:00:00Z'));
  return renderScreen(OverviewScreen, {role: 'admin', stubs: {getOverview: overview}});
}

const listWeekLabels = () => screen.getAllByRole('img').map(({props}) => props['aria-label']);

test('every figure of the API has a chart', () => {
  expect(FIGURES.map(({key}) => key).sort()).toEqual(Object.keys(openApi.components.schemas.Figures.properties).sort());
});

test('the selected figure is charted by week and by optometrist', async () => {
  await renderOverview();

  await pressControl('radio', 'Hours booked: 28%');

  expect(listWeekLabels()).toEqual(['Week of Mar 8: 30%', 'This week: 25%']);
  expect(screen.getByRole('checkbox', {name: 'Dr. Adams: 42%'})).toBeOnTheScreen();
});

test('selecting an optometrist shows only their weeks, until "Show all"', async () => {
  await renderOverview();
  await pressControl('radio', /^No-show rate/);

  await pressControl('checkbox', /^Dr. Baker/);
  expect(listWeekLabels()).toEqual(['Week of Mar 8: 100%', 'This week: no data']);

  await pressButton('Show all');
  expect(listWeekLabels()).toEqual(['Week of Mar 8: 50%', 'This week: 0%']);
});

test('the next weeks have no no-show rate', async () => {
  const {api} = await renderOverview();
  await pressControl('radio', /^No-show rate/);

  await pressControl('tab', 'Next 8 weeks');

  expect(api.getRequests('getOverview').at(-1).query).toEqual({period: 'upcoming'});
  expect(screen.queryByRole('radio', {name: /^No-show rate/})).toBeNull();
  expect(screen.getByRole('radio', {name: /^Visits/})).toBeChecked();
});

test('weeks without appointments show the empty state', async () => {
  await renderOverview({...OVERVIEW, practice: buildSeries([0, null, 0])});

  expect(screen.getByText('No visits in these weeks')).toBeOnTheScreen();
});

test('bars are proportional to their values, from zero', () => {
  const bars = buildBars({key: 'count', format: String, minScale: 5}, [{count: 40}, {count: 10}, {count: null}]);

  expect(bars.map(({fraction}) => fraction)).toEqual([1, 0.25, 0]);
});
