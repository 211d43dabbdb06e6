import {Card, Chip, Column, Detail, Row, Text} from '../components';
import {formatPupillaryDistance, isMeasured} from '../exams/formatting';
import {RefractionTable} from '../exams/RefractionTable';
import {enteredInErrorStyles} from '../patients/enteredInError';
import {formatDate} from '../utilities/PlainDate';

const STATUSES = {
  valid: {label: 'Valid', tone: 'success'},
  expired: {label: 'Expired', tone: 'warning'},
  superseded: {label: 'Replaced', tone: 'neutral'},
  entered_in_error: {label: 'Entered in error', tone: 'neutral'},
};

export function isWithdrawn({status}) {
  return status === 'superseded' || status === 'entered_in_error';
}

function describeValidity({status, expiresOn, supersededOn}) {
  return {
    valid: `Valid until ${formatDate(expiresOn)}`,
    expired: `Expired ${formatDate(expiresOn)}`,
    superseded: supersededOn && `Replaced by a correction on ${formatDate(supersededOn)}`,
  }[status];
}

export function PrescriptionStatusChip({status}) {
  return <Chip {...STATUSES[status]} />;
}

export function PrescribedValues({values: {od, os, pupillaryDistance}, struckThrough = false}) {
  return (
    <>
      <RefractionTable od={od} os={os} struckThrough={struckThrough} />
      {isMeasured(pupillaryDistance) && (
        <Row justify="space-between" wrap>
          <Text variant="label" color="textSecondary">
            Pupillary distance
          </Text>
          <Text variant="bodyStrong" tabular style={struckThrough && enteredInErrorStyles.struckThrough}>
            {formatPupillaryDistance(pupillaryDistance)}
          </Text>
        </Row>
      )}
    </>
  );
}

export function PrescriptionCard({prescription, children}) {
  const validity = describeValidity(prescription);
  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between" wrap>
          <Text variant="section" role="heading" aria-level={2}>
            Glasses
          </Text>
          <PrescriptionStatusChip status={prescription.status} />
        </Row>
        <Column gap="none">
          {validity ? <Text>{validity}</Text> : null}
          <Text variant="secondary">{prescription.prescriberName}</Text>
        </Column>
      </Column>
      <PrescribedValues values={prescription} struckThrough={isWithdrawn(prescription)} />
      {prescription.remarks ? <Detail label="Remarks">{prescription.remarks}</Detail> : null}
      {children}
    </Card>
  );
}
