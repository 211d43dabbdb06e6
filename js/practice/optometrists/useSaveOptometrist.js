import {useRef} from 'react';
import {
  useCreateOptometristMutation,
  useRemoveOptometristPhotoMutation,
  useSetOptometristPhotoMutation,
  useUpdateOptometristMutation,
} from '../../api/generatedApi';
import {useClientId} from '../../utilities/useClientId';
import {createOrUpdate} from '../createOrUpdate';

const UPCOMING_APPOINTMENTS_CODE = 'has_upcoming_appointments';

function buildPhotoUpload(file) {
  const formData = new FormData();
  formData.append('file', file.formDataValue);
  return formData;
}

/**
 * Returns a function that saves the form's values and resolves to `{error}` or
 * `{data: {optometristId, affectedCount, isDeactivationBlocked}}`. It stops at the first request that fails. Each
 * request is idempotent, so calling it again completes the save. `optometrist` is undefined for a new profile;
 * for an existing one, a value that is omitted stays as it is. `saveHours` comes from `useSavedHours`.
 */
export function useSaveOptometrist(optometrist, saveHours) {
  const [clientId] = useClientId();
  const isCreatedRef = useRef(Boolean(optometrist));
  const [createOptometrist] = useCreateOptometristMutation();
  const [updateOptometrist] = useUpdateOptometristMutation();
  const [setPhoto] = useSetOptometristPhotoMutation();
  const [removePhoto] = useRemoveOptometristPhotoMutation();
  const optometristId = optometrist?.id ?? clientId;
  const updateProfile = (changes) => updateOptometrist({optometristId, patchedOptometristValuesRequest: changes});

  async function saveProfile(profile) {
    const create = () => createOptometrist({newOptometristRequest: {id: clientId, ...profile}});
    const update = () => updateProfile(profile);
    const result = await (isCreatedRef.current ? update() : createOrUpdate({create, update}));
    isCreatedRef.current ||= !result.error;
    return result;
  }

  function savePhoto(photo) {
    if (photo?.file) {
      return setPhoto({optometristId, uploadRequest: buildPhotoUpload(photo.file)});
    }
    return photo === null && optometrist?.photoId ? removePhoto({optometristId}) : {};
  }

  return async function saveOptometrist({weeklyHours, photo, ...profile}) {
    // Deactivation is sent last and alone, so that its refusal loses no other edit.
    const isDeactivation = Boolean(optometrist?.active) && profile.active === false;
    const profileResult = await saveProfile({
      ...profile,
      ...('yearsExperience' in profile && {yearsExperience: profile.yearsExperience ?? 0}),
      active: isDeactivation ? undefined : profile.active,
    });
    if (profileResult.error) {
      return profileResult;
    }
    const [hoursResult, photoResult] = await Promise.all([
      weeklyHours ? saveHours(optometristId, weeklyHours) : {},
      savePhoto(photo),
    ]);
    if (hoursResult.error || photoResult.error) {
      return {error: hoursResult.error ?? photoResult.error};
    }
    const {error} = isDeactivation ? await updateProfile({active: false}) : {};
    if (error && error.code !== UPCOMING_APPOINTMENTS_CODE) {
      return {error};
    }
    const affectedCount = hoursResult.data?.affectedAppointments.count ?? 0;
    return {data: {optometristId, affectedCount, isDeactivationBlocked: Boolean(error)}};
  };
}
