import {ListRow, StatusBadge} from '../components';
import {useSession} from '../utilities/SessionContext';
import {getAttendance} from './attendance';
import {describeVisit, formatVisitTime} from './visitText';

export function VisitRow({visit, detail = visit.serviceName, onPress}) {
  const {timeZone} = useSession();
  return (
    <ListRow
      aria-label={describeVisit(visit, timeZone)}
      title={visit.patientName}
      subtitle={[formatVisitTime(visit, timeZone), detail, getAttendance(visit)?.label].filter(Boolean).join('\n')}
      trailing={<StatusBadge status={visit.status} />}
      onPress={() => onPress(visit)}
    />
  );
}
