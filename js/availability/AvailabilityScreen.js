import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {z} from 'zod';
import {useGetAvailabilityQuery} from '../api/generatedApi';
import {useRefetchOnFocus} from '../api/useRefetchOnFocus';
import {
  FormScreen,
  hasQueryFailed,
  Notice,
  QueryState,
  Screen,
  SkeletonList,
  useSchemaForm,
  useSubmit,
} from '../components';
import {joinDetails} from '../utilities/Formatting';
import {useSession} from '../utilities/SessionContext';
import {SaveResultSheet} from './SaveResultSheet';
import {formatAffectedCount, TimeOffCard} from './TimeOffCard';
import {TimeOffSheet} from './TimeOffSheet';
import {useSavedHours} from './useSavedHours';
import {weeklyHoursSchema} from './weeklyHours';
import {WeeklyHoursField} from './WeeklyHoursField';

const hoursSchema = z.object({weeklyHours: weeklyHoursSchema});

function AvailabilityForm({optometristId, availability, screenProps}) {
  const navigation = useNavigation();
  const form = useSchemaForm(hoursSchema, {weeklyHours: availability.weeklyHours});
  const saveHours = useSavedHours(form, availability.weeklyHours);
  const [timeOffEditor, setTimeOffEditor] = useState(null);
  const [saveResult, setSaveResult] = useState(null);
  const {outsideHoursCount} = availability;

  function showSaveResult(title, effects) {
    setTimeOffEditor(null);
    setSaveResult({title, effects});
  }

  function reviewVisits() {
    setSaveResult(null);
    navigation.navigate('AffectedVisits', {optometristId});
  }

  const submit = useSubmit(form, ({weeklyHours}) => saveHours(optometristId, weeklyHours), {
    onSuccess: (effects) => showSaveResult('Hours saved', effects),
  });

  return (
    <FormScreen form={form} onSubmit={submit} submitLabel="Save hours" {...screenProps}>
      {outsideHoursCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatAffectedCount(outsideHoursCount)} outside these hours`}
          action={{label: 'Review', onPress: reviewVisits}}
        />
      )}
      <WeeklyHoursField name="weeklyHours" />
      <TimeOffCard
        periods={availability.timeOff}
        onAdd={() => setTimeOffEditor({})}
        onEdit={(timeOff) => setTimeOffEditor({timeOff})}
        onReview={reviewVisits}
      />
      {timeOffEditor && (
        <TimeOffSheet
          optometristId={optometristId}
          timeOff={availability.timeOff.find(({id}) => id === timeOffEditor.timeOff?.id) ?? timeOffEditor.timeOff}
          onSave={showSaveResult}
          onClose={() => setTimeOffEditor(null)}
        />
      )}
      {saveResult && <SaveResultSheet {...saveResult} onReview={reviewVisits} onClose={() => setSaveResult(null)} />}
    </FormScreen>
  );
}

/** The tab of an optometrist, or with an `optometristId` parameter, a stack screen. */
export function AvailabilityScreen({route}) {
  const {member} = useSession();
  const isTab = !route.params?.optometristId;
  const optometristId = isTab ? member.optometristId : route.params.optometristId;
  const query = useGetAvailabilityQuery({optometristId});
  useRefetchOnFocus(query);
  const availability = query.currentData;
  const screenProps = {large: isTab, title: joinDetails('Availability', !isTab && availability?.optometristName)};

  if (!availability || hasQueryFailed(query)) {
    return (
      <Screen {...screenProps}>
        <QueryState query={query} skeleton={<SkeletonList rowCount={7} hasAvatar={false} />} />
      </Screen>
    );
  }
  return <AvailabilityForm key={optometristId} {...{optometristId, availability, screenProps}} />;
}
