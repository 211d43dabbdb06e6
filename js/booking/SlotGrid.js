import {Column, SectionHeader, Skeleton, Tile, TileGrid} from '../components';
import {formatTime, getClockTimeInZone} from '../utilities/DateTime';
import {moment} from '../utilities/Moment';
import {useSession} from '../utilities/SessionContext';

const DAY_PARTS = [
  {title: 'Morning', start: '00:00', end: '12:00'},
  {title: 'Afternoon', start: '12:00', end: '17:00'},
  {title: 'Evening', start: '17:00', end: '24:00'},
];
const SKELETON_TILE_COUNT = 9;

/** When clocks go back, a clock time occurs twice; the zone's abbreviation then tells the two apart. */
function labelSlots(slots, timeZone) {
  const times = slots.map(({startAt}) => formatTime(startAt, timeZone));
  return slots.map((slot, index) => {
    const time = times[index];
    const isRepeated = times.indexOf(time) !== times.lastIndexOf(time);
    const label = isRepeated ? `${time} ${moment.tz(slot.startAt, timeZone).format('z')}` : time;
    return {slot, label, clockTime: getClockTimeInZone(slot.startAt, timeZone)};
  });
}

export function SlotGrid({slots, value, onChange}) {
  const {timeZone} = useSession();
  const labelledSlots = labelSlots(slots, timeZone);
  return DAY_PARTS.map(({title, start, end}) => {
    const partSlots = labelledSlots.filter(({clockTime}) => clockTime >= start && clockTime < end);
    return (
      partSlots.length > 0 && (
        <Column key={title}>
          <SectionHeader title={title} />
          <TileGrid role="radiogroup" aria-label={title}>
            {partSlots.map(({slot, label}) => (
              <Tile
                key={slot.startAt}
                label={label}
                selected={slot.startAt === value?.startAt}
                onPress={() => onChange(slot)}
              />
            ))}
          </TileGrid>
        </Column>
      )
    );
  });
}

export function SlotGridSkeleton() {
  return (
    <Column>
      <Skeleton width={96} height={24} />
      <TileGrid>
        {Array.from({length: SKELETON_TILE_COUNT}, (_, index) => (
          <Skeleton key={index} height={48} borderRadius={12} />
        ))}
      </TileGrid>
    </Column>
  );
}
