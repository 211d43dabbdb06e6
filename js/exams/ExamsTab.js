import {useNavigation} from '@react-navigation/native';
import {createPagedQuery} from '../api/pagedQuery';
import {Button, Card, Chip, EmptyState, ListRow, PagedList, Row, SkeletonList, Text} from '../components';
import {enteredInErrorStyles} from '../patients/enteredInError';
import {NextExamRow} from '../recalls/NextExamRow';
import {joinDetails} from '../utilities/Formatting';
import {formatDate} from '../utilities/PlainDate';
import {EYES, formatDioptres, formatPressure, formatRefraction} from './formatting';
import {RefractionTable} from './RefractionTable';
import {TrendChart} from './TrendChart';

const PRESSURE_STEPS = [5, 10, 20];
const DIOPTRE_STEPS = [0.5, 1, 2, 5, 10, 20];

export const useExamPages = createPagedQuery('listExams');

function ExamRow({exam, onPress}) {
  const style = exam.enteredInErrorAt && enteredInErrorStyles.struckThrough;
  return (
    <ListRow
      title={formatDate(exam.examDate)}
      subtitle={joinDetails(exam.authorName, exam.version > 1 && 'Corrected')}
      onPress={onPress}
    >
      {EYES.map(({key, abbreviation, color, pressureField}) => {
        const summary = joinDetails(formatRefraction(exam[key]), formatPressure(exam[pressureField]));
        return summary ? (
          <Text key={key} variant="secondary" color="text" style={style}>
            <Text variant="label" color={color}>
              {abbreviation}
            </Text>{' '}
            {summary}
          </Text>
        ) : null;
      })}
      {exam.enteredInErrorAt && (
        <Row wrap>
          <Chip label="Entered in error" tone="warning" />
        </Row>
      )}
    </ListRow>
  );
}

function ExamOverview({record, onOpenExam}) {
  const {patient, latestRefraction, pressureTrend, sphericalEquivalentTrend} = record;
  return (
    <>
      {latestRefraction && (
        <Card onPress={() => onOpenExam(latestRefraction)}>
          <Row justify="space-between" wrap>
            <Text variant="rowTitle">Latest refraction</Text>
            <Text variant="secondary">{formatDate(latestRefraction.examDate)}</Text>
          </Row>
          <RefractionTable od={latestRefraction.od} os={latestRefraction.os} />
        </Card>
      )}
      <NextExamRow patient={patient} />
      {pressureTrend.length > 1 && (
        <TrendChart title="Eye pressure" unit="mmHg" points={pressureTrend} steps={PRESSURE_STEPS} />
      )}
      {sphericalEquivalentTrend.length > 1 && (
        <TrendChart
          title="Spherical equivalent"
          unit="D"
          points={sphericalEquivalentTrend}
          steps={DIOPTRE_STEPS}
          formatValue={formatDioptres}
        />
      )}
    </>
  );
}

export function ExamsTab({patient, record, header}) {
  const navigation = useNavigation();
  const query = useExamPages({patientId: patient.id});
  const openExam = (exam) => navigation.navigate('ExamDetails', {examId: exam.id});

  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          <ExamOverview record={record} onOpenExam={openExam} />
        </>
      }
      skeleton={<SkeletonList hasAvatar={false} />}
      getSectionTitle={() => 'All exams'}
      renderItem={(exam) => <ExamRow exam={exam} onPress={() => openExam(exam)} />}
      empty={
        <EmptyState
          compact
          icon="eye-outline"
          title="No exams yet"
          message="Record the first one. Charts appear after the second."
        />
      }
    />
  );
}

export function NewExamButton({patient}) {
  const navigation = useNavigation();
  return (
    <Button
      icon="plus"
      label="New exam"
      requiresConnection
      onPress={() => navigation.navigate('ExamForm', {patientId: patient.id})}
    />
  );
}
