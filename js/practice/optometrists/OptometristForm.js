import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSavedHours} from '../../availability/useSavedHours';
import {DEFAULT_WEEKLY_HOURS} from '../../availability/weeklyHours';
import {WeeklyHoursField} from '../../availability/WeeklyHoursField';
import {
  ChipsField,
  FormScreen,
  ListRow,
  MultiChoiceField,
  MultilineField,
  Notice,
  NumberField,
  RowGroup,
  SwitchField,
  TextField,
  useSchemaForm,
  useSnackbar,
  useSubmit,
} from '../../components';
import {getChangedValues} from '../../utilities/changedValues';
import {formatDuration, joinDetails} from '../../utilities/Formatting';
import {useSession} from '../../utilities/SessionContext';
import {getTimeZoneCity} from '../../utilities/TimeZones';
import {useInviteSheet} from '../invites/useInviteSheet';
import {BIO_MAX_LENGTH, optometristSchema} from '../schemas';
import {AccountFields} from './AccountFields';
import {PhotoField} from './PhotoField';
import {useSaveOptometrist} from './useSaveOptometrist';

const SPECIALTY_SUGGESTIONS = ['Contact lenses', 'Children', 'Dry eye', 'Glaucoma', 'Low vision', 'Myopia control'];

// A partly failed save refetches the profile, which must not clear the failure that the form shows.
const RESET_OPTIONS = {keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true};

function getNewValues(services) {
  return {
    photo: null,
    displayName: '',
    specialties: [],
    yearsExperience: '',
    licenseNumber: '',
    bio: '',
    serviceIds: services.filter(({active}) => active).map(({id}) => id),
    weeklyHours: DEFAULT_WEEKLY_HOURS,
    isMe: false,
    active: true,
  };
}

function getSavedValues(optometrist, weeklyHours, member) {
  const {photoId, displayName, specialties, yearsExperience, licenseNumber, bio, serviceIds, active} = optometrist;
  return {
    photo: photoId ? {photoId} : null,
    displayName,
    specialties,
    yearsExperience: String(yearsExperience),
    licenseNumber,
    bio,
    serviceIds,
    weeklyHours,
    isMe: member.optometristId === optometrist.id,
    active,
  };
}

function ServicesField({services}) {
  const navigation = useNavigation();
  if (services.length === 0) {
    const action = {label: 'Add one', onPress: () => navigation.navigate('ServiceForm')};
    return <Notice tone="warning" message="Patients can’t book until you have a service." action={action} />;
  }
  const options = services.map(({id, name, durationMin, active}) => ({
    value: id,
    label: name,
    description: joinDetails(formatDuration(durationMin), !active && 'Hidden from patients'),
  }));
  return <MultiChoiceField name="serviceIds" label="Services offered" options={options} />;
}

/** `optometrist` and `savedHours` are undefined for a new profile. */
export function OptometristForm({title, optometrist, savedHours, services}) {
  const navigation = useNavigation();
  const {member, timeZone} = useSession();
  const showSnackbar = useSnackbar();
  const savedValues = optometrist ? getSavedValues(optometrist, savedHours, member) : getNewValues(services);
  const form = useSchemaForm(optometristSchema, savedValues, {values: savedValues, resetOptions: RESET_OPTIONS});
  const saveHours = useSavedHours(form, savedHours);
  const saveOptometrist = useSaveOptometrist(optometrist, saveHours);
  const [shouldInvite, setShouldInvite] = useState(false);
  const {createInvite, inviteSheet} = useInviteSheet({onFinish: () => navigation.goBack()});

  async function leaveForm({optometristId, affectedCount, isDeactivationBlocked}, {isMe}) {
    if (isDeactivationBlocked) {
      navigation.replace('DeactivateOptometrist', {optometristId});
    } else if (affectedCount > 0) {
      showSnackbar('Profile saved. Some visits are outside the new hours.');
      navigation.replace('AffectedVisits', {optometristId});
    } else if (shouldInvite && !isMe) {
      await createInvite({role: 'optometrist', targetId: optometristId});
    } else {
      showSnackbar('Profile saved');
      navigation.goBack();
    }
  }

  const saveValues = (values) => saveOptometrist(optometrist ? getChangedValues(form, values) : values);
  const submit = useSubmit(form, saveValues, {onSuccess: leaveForm});

  return (
    <FormScreen title={title} form={form} onSubmit={submit} submitLabel="Save profile">
      <PhotoField name="photo" optometristId={optometrist?.id} />
      <TextField
        name="displayName"
        label="Display name"
        kind="name"
        autoComplete="off"
        hint="Such as “Dr. Amara Okafor”."
      />
      <AccountFields optometrist={optometrist} shouldInvite={shouldInvite} onChangeShouldInvite={setShouldInvite} />
      <ChipsField
        name="specialties"
        label="Specialties"
        optional
        placeholder="Add your own"
        suggestions={SPECIALTY_SUGGESTIONS}
      />
      <NumberField name="yearsExperience" label="Years of experience" optional />
      <TextField
        name="licenseNumber"
        label="License number"
        optional
        autoCapitalize="characters"
        autoCorrect={false}
        hint="Printed on prescriptions."
      />
      <MultilineField
        name="bio"
        label="Bio"
        optional
        limit={BIO_MAX_LENGTH}
        hint="Patients read this when they book."
      />
      <ServicesField services={services} />
      <WeeklyHoursField name="weeklyHours" hint={`${getTimeZoneCity(timeZone)} time`} />
      <RowGroup>
        {optometrist && (
          <ListRow
            title="Time off"
            subtitle="Holidays and hours away"
            onPress={() => navigation.navigate('Availability', {optometristId: optometrist.id})}
          />
        )}
        <SwitchField name="active" label="Active" hint="Patients can book this optometrist" />
      </RowGroup>
      {inviteSheet}
    </FormScreen>
  );
}
