import {useCreateServiceMutation, useListServicesQuery, useUpdateServiceMutation} from '../../api/generatedApi';
import {FormScreen, NumberField, RowGroup, SwitchField, TextField, useSchemaForm, useSubmit} from '../../components';
import {getChangedValues} from '../../utilities/changedValues';
import {useClientId} from '../../utilities/useClientId';
import {createOrUpdate} from '../createOrUpdate';
import {serviceSchema} from '../schemas';

const NEW_SERVICE = {name: '', durationMin: 30, active: true};

export function ServiceFormScreen({navigation, route}) {
  const serviceId = route.params?.serviceId;
  const [clientId] = useClientId();
  // The Services screen under this one holds the list in the cache.
  const service = useListServicesQuery().currentData?.results.find(({id}) => id === serviceId);
  const [createService] = useCreateServiceMutation();
  const [updateService] = useUpdateServiceMutation();
  const {name, durationMin, active} = service ?? NEW_SERVICE;
  const savedValues = {name, durationMin: String(durationMin), active};
  const form = useSchemaForm(serviceSchema, savedValues, {values: savedValues});

  function saveService(values) {
    if (serviceId) {
      return updateService({serviceId, patchedServiceValuesRequest: getChangedValues(form, values)});
    }
    return createOrUpdate({
      create: () => createService({newServiceRequest: {id: clientId, ...values}}),
      update: () => updateService({serviceId: clientId, patchedServiceValuesRequest: values}),
    });
  }

  const submit = useSubmit(form, saveService, {successMessage: 'Service saved', onSuccess: () => navigation.goBack()});

  return (
    <FormScreen
      title={serviceId ? 'Edit service' : 'New service'}
      form={form}
      onSubmit={submit}
      submitLabel="Save service"
    >
      <TextField name="name" label="Name" hint="As patients will see it, such as “Comprehensive eye exam”." />
      <NumberField
        name="durationMin"
        label="Duration"
        unit="min"
        hint={serviceId ? 'Visits that are already booked keep their length.' : 'How long each visit takes.'}
      />
      <RowGroup>
        <SwitchField name="active" label="Active" hint="Patients can book it" />
      </RowGroup>
    </FormScreen>
  );
}
