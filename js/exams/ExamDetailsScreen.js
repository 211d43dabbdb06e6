import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useGetExamQuery, useMarkExamInErrorMutation} from '../api/generatedApi';
import {
  ActionMenu,
  Button,
  Card,
  Column,
  IconButton,
  ListRow,
  QueryScreen,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  Sheet,
  Text,
} from '../components';
import {EnteredInErrorNotice, enteredInErrorStyles, useErrorMarking} from '../patients/enteredInError';
import {CompleteVisitButton} from '../schedule/CompleteVisitButton';
import {formatTime, getDateInZone} from '../utilities/DateTime';
import {joinDetails} from '../utilities/Formatting';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {isMeasured} from './formatting';
import {
  describeChanges,
  hasAnyMeasurement,
  OPTIONAL_MEASUREMENTS,
  PRESSURE_MEASUREMENTS,
  PUPILLARY_DISTANCE_MEASUREMENT,
  REFRACTION_MEASUREMENTS,
} from './measurements';
import {RefractionTable} from './RefractionTable';

const ERROR_MARK_CONSEQUENCE = 'It leaves the charts, and any prescription issued from it is withdrawn.';

function ValueRow({measurement, exam, style}) {
  return (
    <Row justify="space-between" wrap>
      <Text variant="label" color={measurement.eye?.color ?? 'textSecondary'}>
        {measurement.eye?.label ?? measurement.label}
      </Text>
      <Text variant="bodyStrong" tabular style={style}>
        {measurement.format(exam) ?? 'Not measured'}
      </Text>
    </Row>
  );
}

function ExamFindings({exam, struckThrough = false}) {
  const style = struckThrough && enteredInErrorStyles.struckThrough;
  return (
    <>
      {hasAnyMeasurement(exam, [...REFRACTION_MEASUREMENTS, ...OPTIONAL_MEASUREMENTS]) && (
        <Card>
          <SectionHeader title="Refraction" />
          <RefractionTable od={exam.od} os={exam.os} struckThrough={struckThrough} />
          {isMeasured(exam.pupillaryDistance) && (
            <ValueRow measurement={PUPILLARY_DISTANCE_MEASUREMENT} exam={exam} style={style} />
          )}
        </Card>
      )}
      {hasAnyMeasurement(exam, PRESSURE_MEASUREMENTS) && (
        <Card>
          <SectionHeader title="Eye pressure" />
          {PRESSURE_MEASUREMENTS.map((measurement) => (
            <ValueRow key={measurement.name} measurement={measurement} exam={exam} style={style} />
          ))}
        </Card>
      )}
      {exam.notes ? (
        <Card>
          <SectionHeader title="Notes" />
          <Text selectable style={style}>
            {exam.notes}
          </Text>
        </Card>
      ) : null}
    </>
  );
}

function VersionList({versions}) {
  const {timeZone} = useSession();
  const [openVersion, setOpenVersion] = useState(null);

  function describeAuthorship({authorName, createdAt}) {
    return joinDetails(
      authorName,
      `${formatDate(getDateInZone(createdAt, timeZone))}, ${formatTime(createdAt, timeZone)}`,
    );
  }

  return (
    <>
      <SectionHeader title="Versions" />
      <RowGroup>
        {versions.map((version, index) => (
          <ListRow
            key={version.version}
            title={joinDetails(`Version ${version.version}`, index === 0 && 'current')}
            subtitle={describeAuthorship(version)}
            onPress={() => setOpenVersion(version)}
          >
            {versions[index + 1] &&
              describeChanges(versions[index + 1], version).map((line) => <Text key={line}>{line}</Text>)}
          </ListRow>
        ))}
      </RowGroup>
      {openVersion && (
        <Sheet title={`Version ${openVersion.version}`} onClose={() => setOpenVersion(null)}>
          <Text variant="secondary">{describeAuthorship(openVersion)}</Text>
          <ExamFindings exam={openVersion} />
        </Sheet>
      )}
    </>
  );
}

function ExamDetails({exam, onRefresh}) {
  const navigation = useNavigation();
  const {member} = useSession();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [markExamInError] = useMarkExamInErrorMutation();
  const createErrorMarkAction = useErrorMarking();
  const isInError = Boolean(exam.enteredInErrorAt);
  const canPrescribe = Boolean(member.optometristId) && (isMeasured(exam.od.sphere) || isMeasured(exam.os.sphere));
  const correctAction = {
    label: 'Correct exam',
    icon: 'pencil-outline',
    requiresConnection: true,
    onPress: () => navigation.navigate('ExamCorrection', {examId: exam.id}),
  };
  const prescribeAction = {
    label: 'Issue prescription',
    icon: 'glasses',
    requiresConnection: true,
    onPress: () => navigation.navigate('IssuePrescription', {patientId: exam.patientId, examId: exam.id}),
  };

  return (
    <Screen
      title={`Exam · ${exam.patientName}`}
      action={
        !isInError && <IconButton icon="dots-vertical" label="More actions" onPress={() => setIsMenuOpen(true)} />
      }
      footer={
        !isInError && (
          <>
            {canPrescribe ? <Button {...prescribeAction} /> : <Button variant="tonal" {...correctAction} />}
            {exam.appointmentId && (
              <CompleteVisitButton appointmentId={exam.appointmentId} onFinish={() => navigation.goBack()} />
            )}
          </>
        )
      }
      onRefresh={onRefresh}
    >
      <Column gap="none">
        <Text variant="headline">{formatDate(exam.examDate)}</Text>
        <Text variant="secondary">{joinDetails(exam.authorName, exam.version > 1 && 'Corrected')}</Text>
      </Column>
      <EnteredInErrorNotice entry={exam} />
      <ExamFindings exam={exam} struckThrough={isInError} />
      {exam.versions.length > 1 && <VersionList versions={exam.versions} />}
      <ActionMenu
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          correctAction,
          createErrorMarkAction('exam', () => markExamInError({examId: exam.id}), ERROR_MARK_CONSEQUENCE),
        ]}
      />
    </Screen>
  );
}

export function ExamDetailsScreen({route}) {
  const query = useGetExamQuery({examId: route.params.examId});
  return (
    <QueryScreen title="Exam" query={query}>
      {(exam) => <ExamDetails exam={exam} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
