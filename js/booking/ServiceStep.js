import {EmptyState, Icon, ListRow, QueryState, RowGroup, SkeletonList} from '../components';
import {PatientSwitch} from '../family/PatientSwitch';
import {formatDuration} from '../utilities/Formatting';
import {BookingStep, STEPS} from './BookingStep';
import {useCallPractice} from './useCallPractice';

export function ServiceStep({servicesQuery, value, onSelect}) {
  const callAction = useCallPractice();
  return (
    <BookingStep step={STEPS.service} heading="Choose a service" subheading="What would you like to come in for?">
      <PatientSwitch />
      <QueryState
        query={servicesQuery}
        skeleton={<SkeletonList hasAvatar={false} />}
        empty={
          <EmptyState
            icon="glasses"
            title="Nothing to book yet"
            message="The practice hasn’t opened any services for booking in the app."
            action={callAction}
          />
        }
      >
        {({results: services}) => (
          <RowGroup>
            {services.map(({id, name, durationMin}) => (
              <ListRow
                key={id}
                title={name}
                subtitle={formatDuration(durationMin)}
                aria-label={`${name}, ${formatDuration(durationMin)}${id === value ? ', selected' : ''}`}
                trailing={id === value && <Icon name="check-circle" color="primary" />}
                onPress={() => onSelect(id)}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </BookingStep>
  );
}
