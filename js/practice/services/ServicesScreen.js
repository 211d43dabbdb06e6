import {useWindowDimensions} from 'react-native';
import {useListOptometristsQuery, useListServicesQuery, useUpdateServiceMutation} from '../../api/generatedApi';
import {Column, Icon, ListRow, Row, SkeletonList, Switch, Text, useMutationFeedback} from '../../components';
import {formatDuration, joinDetails} from '../../utilities/Formatting';
import {SetupListScreen} from '../SetupListScreen';

// Above this scale the name needs the icon's room.
const MAX_FONT_SCALE_WITH_ICON = 1.3;

const EMPTY_STATE = {
  icon: 'glasses',
  title: 'Add your first service',
  message: 'Services are what patients book, such as an eye exam or a contact lens fitting.',
};

function ServiceRow({service, isOffered, onPress}) {
  const hasIcon = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_ICON;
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
          trailing={hasIcon && <Icon name="pencil-outline" size={20} />}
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
      skeleton={<SkeletonList hasAvatar={false} />}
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
