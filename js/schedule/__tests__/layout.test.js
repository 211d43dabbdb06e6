import {assignLanes, buildTimeAxis, getFreeCells, toPeriod} from '../timeline/layout';
import {getInstant, TODAY} from './fixtures';

const buildPeriod = (start, end) => ({startAt: getInstant(start), endAt: getInstant(end)});

function buildAxis({date = TODAY, timeZone = 'America/New_York', working = [], visits = []}) {
  return buildTimeAxis({date, timeZone, columns: [{working, visits}]});
}

const getHours = (axis) => axis.hourMarks.map(({hour}) => hour);

describe('buildTimeAxis', () => {
  test('extends to the whole hours around a visit outside working time', () => {
    const hours = getHours(buildAxis({visits: [buildPeriod('07:45', '08:15'), buildPeriod('18:00', '18:10')]}));

    expect([hours[0], hours.at(-1)]).toEqual([7, 19]);
  });

  test('omits the hour that daylight saving skips', () => {
    const working = [{startAt: '2027-03-14T05:00:00Z', endAt: '2027-03-14T09:00:00Z'}];

    expect(getHours(buildAxis({date: '2027-03-14', working})).slice(0, 4)).toEqual([0, 1, 3, 4]);
  });

  test('repeats the hour that daylight saving repeats', () => {
    const working = [{startAt: '2027-11-07T04:00:00Z', endAt: '2027-11-07T09:00:00Z'}];

    expect(getHours(buildAxis({date: '2027-11-07', working})).slice(0, 4)).toEqual([0, 1, 1, 2]);
  });

  test('puts hour marks on the local hour in a zone with a 45-minute offset', () => {
    const [firstMark] = buildAxis({timeZone: 'Asia/Kathmandu'}).hourMarks;

    expect(firstMark).toEqual({time: Date.parse('2027-01-14T03:15:00Z'), hour: 9});
  });

  test('holds a visit that runs past midnight', () => {
    const visit = {startAt: getInstant('23:45'), endAt: getInstant('00:15', '2027-01-15')};

    expect(getHours(buildAxis({visits: [visit]})).slice(-3)).toEqual([23, 0, 1]);
  });

  test('holds a visit that started before midnight', () => {
    const visit = {startAt: getInstant('23:45', '2027-01-13'), endAt: getInstant('00:15')};

    expect(getHours(buildAxis({visits: [visit]})).slice(0, 3)).toEqual([23, 0, 1]);
  });

  test('holds working time that starts before the date', () => {
    const period = {startAt: getInstant('22:00', '2027-01-13'), endAt: getInstant('06:00')};

    expect(buildAxis({working: [period]}).start).toBe(Date.parse(period.startAt));
  });

  test('makes a ten-minute visit a full touch target', () => {
    const visit = buildPeriod('09:00', '09:10');

    expect(buildAxis({visits: [visit]}).getFrame(toPeriod(visit)).height).toBe(48);
  });
});

test('assignLanes splits the column only where visits overlap', () => {
  const visits = [buildPeriod('09:00', '10:00'), buildPeriod('09:15', '09:30'), buildPeriod('10:00', '10:30')];

  expect(assignLanes(visits)).toMatchObject([
    {laneIndex: 0, laneCount: 2},
    {laneIndex: 1, laneCount: 2},
    {laneIndex: 0, laneCount: 1},
  ]);
});

test('getFreeCells starts a cell at the end of a visit and at each half hour', () => {
  const axis = toPeriod(buildPeriod('09:00', '10:30'));

  const cells = getFreeCells(axis, [toPeriod(buildPeriod('09:15', '09:40'))]);

  const expectedCells = [buildPeriod('09:00', '09:15'), buildPeriod('09:40', '10:00'), buildPeriod('10:00', '10:30')];
  expect(cells).toEqual(expectedCells.map(toPeriod));
});
