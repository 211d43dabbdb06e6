import {useListOptometristsQuery, useListServicesQuery, useUpdateServiceMutation} from '../../api/generatedApi';
import {Column, ListRow, Row, Switch, Text, useMutationFeedback} from '../../components';
import {formatDuration, joinDetails} from '../../utilities/Formatting';
import {SetupListScreen} from '../SetupListScreen';

const EMPTY_STATE = {
  icon: 'glasses',
  title: 'Add your first service',
  message: 'Services are what patients book, such as an eye exam or a contact lens fitting.',
};

function ServiceRow({service, isOffered, onPress}) {
  const runMutation = useMutationFeedback();
  const [updateService, {isLoading}] = useUpdateServiceMutation();
  const setActive = (active) =>
    runMutation(
      updateService({serviceId: service.id, patchedServiceValuesRequest: {active}}),
      active ? `${service.name} is active` : `${service.name} is hidden from patients`,
    );

  return (
    <Row gap="md">
      <Column flex={1}>
        <ListRow
          title={service.name}
          subtitle={joinDetails(formatDuration(service.durationMin), !service.active && 'Hidden from patients')}
          chevron={false}
          onPress={onPress}
        >
          {service.active && !isOffered && (
            <Text variant="label" color="warning">
              No optometrist offers this yet
            </Text>
          )}
        </ListRow>
      </Column>
      <Switch
        label={`${service.name} active`}
        value={service.active}
        disabled={isLoading}
        requiresConnection
        onValueChange={setActive}
      />
    </Row>
  );
}

export function ServicesScreen({navigation}) {
  const query = useListServicesQuery();
  const optometrists = useListOptometristsQuery().currentData?.results.filter(({active}) => active) ?? [];
  // Without any optometrist, the checklist already says what is missing.
  const isOffered = ({id}) => optometrists.length === 0 || optometrists.some(({serviceIds}) => serviceIds.includes(id));
  return (
    <SetupListScreen
      title="Services"
      query={query}
      empty={EMPTY_STATE}
      addLabel="Add service"
      onAdd={() => navigation.navigate('ServiceForm')}
      renderItem={(service) => (
        <ServiceRow
          service={service}
          isOffered={isOffered(service)}
          onPress={() => navigation.navigate('ServiceForm', {serviceId: service.id})}
        />
      )}
    />
  );
}
