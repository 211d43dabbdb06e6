import {
  Avatar,
  Card,
  Chip,
  Column,
  EmptyState,
  Icon,
  InlineIcon,
  QueryState,
  Row,
  Skeleton,
  SkeletonList,
  Text,
} from '../components';
import {OptometristAvatar} from '../practice/optometrists/OptometristAvatar';
import {createStyles} from '../theme';
import {formatRelativeDateTime} from '../utilities/DateTime';
import {formatCount, formatDuration, joinDetails} from '../utilities/Formatting';
import {useSession} from '../utilities/SessionContext';
import {BookingStep, STEPS} from './BookingStep';
import {useCallPractice} from './useCallPractice';

/** Returns the first of `openings` with `optometristId`, or with anyone if that is not set. */
function findOpening(openings, optometristId) {
  return openings.find((opening) => !optometristId || opening.optometristId === optometristId);
}

function NextOpening({openingsQuery, optometristId, prefix, icon}) {
  const styles = useStyles();
  const {timeZone} = useSession();
  if (!openingsQuery.currentData) {
    return openingsQuery.error ? null : <Skeleton width={180} height={20} />;
  }
  const opening = findOpening(openingsQuery.currentData.openings, optometristId);
  const color = opening ? 'primary' : 'textSecondary';
  return (
    <Row gap="xs">
      {icon ? <InlineIcon name={icon} color={color} /> : null}
      <Text variant="label" color={color} style={styles.wrapping}>
        {opening ? `${prefix} ${formatRelativeDateTime(opening.startAt, timeZone)}` : 'No openings at the moment'}
      </Text>
    </Row>
  );
}

function OptionCard({avatar, title, subtitle, isSelected, onPress, children}) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={isSelected && styles.selected}>
      <Row gap="md">
        {avatar}
        <Column gap="none" flex={1}>
          <Text variant="rowTitle">{title}</Text>
          {subtitle}
        </Column>
        {isSelected && <Icon name="check-circle" color="primary" />}
      </Row>
      {children}
    </Card>
  );
}

function ProfileCard({optometrist, openingsQuery, ...cardProps}) {
  const {id, displayName, yearsExperience, specialties} = optometrist;
  return (
    <OptionCard
      avatar={<OptometristAvatar optometristId={id} name={displayName} />}
      title={displayName}
      subtitle={
        yearsExperience > 0 && <Text variant="secondary">{formatCount(yearsExperience, 'year')} of experience</Text>
      }
      {...cardProps}
    >
      {specialties.length > 0 && (
        <Row wrap>
          {specialties.map((specialty) => (
            <Chip key={specialty} label={specialty} />
          ))}
        </Row>
      )}
      <NextOpening openingsQuery={openingsQuery} optometristId={id} prefix="Next opening" icon="clock-outline" />
    </OptionCard>
  );
}

/** `value` is an optometrist's id, null for any optometrist, or undefined before the first choice. */
export function OptometristStep({service, optometrists, optometristsQuery, openingsQuery, value, onSelect}) {
  const callAction = useCallPractice();
  return (
    <BookingStep
      step={STEPS.optometrist}
      heading="Choose an optometrist"
      subheading={joinDetails(service.name, formatDuration(service.durationMin))}
    >
      <QueryState
        query={optometristsQuery}
        skeleton={<SkeletonList hasAvatar />}
        isEmpty={() => optometrists.length === 0}
        empty={
          <EmptyState
            icon="account-search-outline"
            title="Nobody offers this right now"
            message="Go back to choose another service, or ask the practice."
            action={callAction}
          />
        }
      >
        {() => (
          <>
            {optometrists.length > 1 && (
              <OptionCard
                avatar={<Avatar icon="lightning-bolt-outline" tone="primary" />}
                title="Any optometrist"
                subtitle={<NextOpening openingsQuery={openingsQuery} prefix="Soonest:" />}
                isSelected={value === null}
                onPress={() => onSelect(null)}
              />
            )}
            {optometrists.map((optometrist) => (
              <ProfileCard
                key={optometrist.id}
                optometrist={optometrist}
                openingsQuery={openingsQuery}
                isSelected={value === optometrist.id}
                onPress={() => onSelect(optometrist.id)}
              />
            ))}
          </>
        )}
      </QueryState>
    </BookingStep>
  );
}

const useStyles = createStyles(({colors}) => ({
  selected: {borderColor: colors.primary},
  wrapping: {flexShrink: 1},
}));
