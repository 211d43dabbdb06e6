import {useCallback, useEffect, useState} from 'react';
import {useGetPlanQuery, useSavePlanMutation} from '../api/generatedApi';
import {useSchemaForm, useSubmit} from '../components';
import {useClientId} from '../utilities/useClientId';
import {mergePlans} from './changes';
import {EMPTY_PLAN, getPlanContent, planSchema} from './planSchema';

const CONFLICT_CODES = ['stale_version', 'id_conflict'];

/**
 * The form of one plan. `base` is the version that the input started from, and `conflict` is set while the server has
 * a later one that has not been merged into the input.
 */
export function usePlanEditor({patientId, initialPlan = EMPTY_PLAN, onSaved}) {
  const [versionId, renewVersionId] = useClientId();
  const [planId, setPlanId] = useState(initialPlan.id);
  const [base, setBase] = useState(initialPlan);
  const [isReviewing, setIsReviewing] = useState(false);
  const latest = useGetPlanQuery({planId}, {skip: !planId}).currentData;
  const [savePlan] = useSavePlanMutation();
  const form = useSchemaForm(planSchema, getPlanContent(initialPlan));
  const {reset, getValues} = form;
  const {isDirty, isSubmitting} = form.formState;
  // During a save, the later version can be that save itself, announced by a live event.
  const isOutdated = latest?.version > base.version && !isSubmitting;

  const mergeLatest = useCallback(() => {
    const merged = mergePlans(base, getValues(), latest);
    reset(getPlanContent(latest));
    reset(merged, {keepDefaultValues: true});
    setBase(latest);
    setIsReviewing(false);
    renewVersionId();
  }, [base, latest, getValues, reset, renewVersionId]);

  useEffect(() => {
    if (isOutdated && !isDirty) {
      mergeLatest();
    }
  }, [isOutdated, isDirty, mergeLatest]);

  function saveContent(content) {
    const target = base.id ? {planId: base.id, baseVersion: base.version} : {};
    return savePlan({planSaveRequest: {id: versionId, patientId, ...target, ...content}});
  }

  const submit = useSubmit(form, saveContent, {
    onSuccess: onSaved,
    onError({code}) {
      if (CONFLICT_CODES.includes(code)) {
        // For a new plan, an earlier try whose response was lost created it under this id.
        setPlanId(planId ?? versionId);
        setIsReviewing(true);
      }
    },
  });

  const conflict = isOutdated && isDirty ? {base, latest} : null;
  return {form, submit, base, conflict, isReviewing, setIsReviewing, mergeLatest};
}
