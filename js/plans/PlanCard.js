import {Card, Chip, Column, Detail, Divider, InlineIcon, ProgressBar, Row, Text} from '../components';
import {enteredInErrorStyles} from '../patients/enteredInError';
import {createStyles} from '../theme';
import {getDateInZone} from '../utilities/DateTime';
import {joinDetails} from '../utilities/Formatting';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {PLAN_STATUSES} from './planSchema';

function describeUpdate({optometristName, updatedAt}, timeZone) {
  return joinDetails(optometristName, `updated ${formatDate(getDateInZone(updatedAt, timeZone))}`);
}

/** Tells staff what the patient sees of a plan whose latest version is a draft. */
export function describeVisibility({publishedVersion}) {
  return publishedVersion
    ? `The patient still sees version ${publishedVersion}, not this draft.`
    : 'The patient can’t see this draft.';
}

export function PlanStatusChip({plan}) {
  return plan.enteredInErrorAt ? <Chip label="Entered in error" /> : <Chip {...PLAN_STATUSES[plan.status]} />;
}

export function PlanHeading({plan}) {
  const {timeZone} = useSession();
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Row justify="space-between" wrap>
        <Text
          variant="section"
          role="heading"
          aria-level={2}
          style={[styles.title, plan.enteredInErrorAt && enteredInErrorStyles.struckThrough]}
        >
          {plan.title}
        </Text>
        <PlanStatusChip plan={plan} />
      </Row>
      <Text variant="secondary">{describeUpdate(plan, timeZone)}</Text>
    </Column>
  );
}

export function PlanProgress({items}) {
  const styles = useStyles();
  if (items.length === 0) {
    return null;
  }
  const doneCount = items.filter(({done}) => done).length;
  return (
    <Row gap="md">
      <ProgressBar progress={doneCount / items.length} label="Steps done" style={styles.fill} />
      <Text variant="label">{`${doneCount} of ${items.length} done`}</Text>
    </Row>
  );
}

function PlanItem({item: {text, dueDate, done}, textStyle}) {
  const state = done ? 'Done' : dueDate ? `Due ${formatDate(dueDate)}` : 'To do';
  return (
    <Row gap="md" align="flex-start" accessible>
      <InlineIcon size={24} name={done ? 'check-circle' : 'circle-outline'} color={done ? 'success' : 'outline'} />
      <Column gap="none" flex={1}>
        <Text style={textStyle}>{text}</Text>
        <Text variant="secondary">{state}</Text>
      </Column>
    </Row>
  );
}

function PlanText({label, text, textStyle}) {
  return text ? (
    <Detail label={label}>
      <Text style={textStyle}>{text}</Text>
    </Detail>
  ) : null;
}

/** Every field of a plan or of one of its versions. `followUpStatus` is drawn beside the follow-up date. */
export function PlanCard({plan, followUpStatus}) {
  const textStyle = plan.enteredInErrorAt && enteredInErrorStyles.struckThrough;
  return (
    <Card>
      <PlanHeading plan={plan} />
      <PlanText label="Diagnosis" text={plan.diagnosis} textStyle={textStyle} />
      <PlanText label="Goals" text={plan.goals} textStyle={textStyle} />
      <PlanProgress items={plan.items} />
      {plan.items.map((item) => (
        <PlanItem key={item.id} item={item} textStyle={textStyle} />
      ))}
      {plan.followUpDate && (
        <>
          <Divider bold />
          <Row justify="space-between" wrap>
            <Detail label={plan.status === 'completed' ? 'Follow-up' : 'Next follow-up'}>
              <Text variant="bodyStrong" style={textStyle}>
                {formatDate(plan.followUpDate)}
              </Text>
            </Detail>
            {followUpStatus}
          </Row>
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles(() => ({title: {flexShrink: 1}, fill: {flex: 1}}));
