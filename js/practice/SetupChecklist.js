import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useGetSetupProgressQuery} from '../api/generatedApi';
import {Button, Card, Column, InlineIcon, Notice, ProgressBar, Row, SectionHeader, Text} from '../components';
import {useInviteSheet} from './invites/useInviteSheet';

export function isSetupIncomplete(progress) {
  return Boolean(progress) && !(progress.hasService && progress.isBookable && progress.hasInvitedPatient);
}

function buildSteps({hasService, optometristId, isBookable, hasInvitedPatient}, {navigate, createInvite}) {
  return [
    {
      title: 'Add a service',
      hint: 'An eye exam is a good one to start with.',
      isDone: hasService,
      action: {label: 'Add a service', onPress: () => navigate('ServiceForm')},
    },
    {
      title: 'Add an optometrist',
      hint: optometristId
        ? 'Patients can book once a profile has a service and weekly hours.'
        : 'On your own? Add yourself and turn on “This is me”.',
      isDone: isBookable,
      action: {
        label: optometristId ? 'Finish the profile' : 'Add an optometrist',
        onPress: () => navigate('OptometristForm', {optometristId}),
      },
    },
    {
      title: 'Invite a patient',
      hint: 'They join with a code and book their own visit.',
      isDone: hasInvitedPatient,
      action: {label: 'Invite a patient', onPress: () => createInvite({role: 'patient'})},
    },
  ];
}

function StepRow({title, hint, isDone, isNext}) {
  const label = [title, isDone ? 'Done' : 'To do', isNext && hint].filter(Boolean).join('. ');
  return (
    <Row accessible role="group" aria-label={label} gap="md" align="flex-start">
      <InlineIcon
        size={24}
        name={isDone ? 'check-circle' : 'circle-outline'}
        color={isDone ? 'success' : isNext ? 'primary' : 'outline'}
      />
      <Column gap="none" flex={1}>
        <Text variant={isNext ? 'bodyStrong' : 'body'} color={isNext ? 'text' : 'textSecondary'}>
          {title}
        </Text>
        {isNext && <Text variant="secondary">{hint}</Text>}
      </Column>
    </Row>
  );
}

function StepsCard({steps}) {
  const nextStep = steps.find(({isDone}) => !isDone);
  const doneCount = steps.filter(({isDone}) => isDone).length;
  return (
    <Card>
      <SectionHeader title="Get ready for bookings" />
      <Row gap="md">
        <Column flex={1}>
          <ProgressBar progress={doneCount / steps.length} label="Set-up progress" />
        </Column>
        <Text variant="label">{`${doneCount} of ${steps.length} done`}</Text>
      </Row>
      {steps.map((step) => (
        <StepRow key={step.title} {...step} isNext={step === nextStep} />
      ))}
      <Button requiresConnection {...nextStep.action} />
    </Card>
  );
}

/** Leads to the next set-up step. It renders nothing for a practice that was already set up when it mounted. */
export function SetupChecklist() {
  const {navigate} = useNavigation();
  const {currentData: progress} = useGetSetupProgressQuery();
  const {createInvite, inviteSheet} = useInviteSheet();
  const [hasShownSteps, setHasShownSteps] = useState(false);
  const isIncomplete = isSetupIncomplete(progress);
  if (isIncomplete && !hasShownSteps) {
    setHasShownSteps(true);
  }

  return (
    <>
      {isIncomplete && <StepsCard steps={buildSteps(progress, {navigate, createInvite})} />}
      {!isIncomplete && hasShownSteps && (
        <Notice
          tone="success"
          title="You’re ready for bookings"
          message="New visits appear in your schedule."
          action={{label: 'Open schedule', onPress: () => navigate('Tabs', {screen: 'ScheduleTab'}, {pop: true})}}
        />
      )}
      {inviteSheet}
    </>
  );
}
