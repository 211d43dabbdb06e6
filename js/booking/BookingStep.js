import {Column, Screen, StepProgress, Text} from '../components';
import {createStyles, MAX_BAR_FONT_SCALE} from '../theme';

export const STEPS = {service: 1, optometrist: 2, time: 3, confirm: 4};

/** The frame of each step of Book. `as` replaces Screen with a component that takes the same props. */
export function BookingStep({as: Container = Screen, step, heading, subheading, children, ...screenProps}) {
  const styles = useStyles();
  return (
    <Container
      title="Book an appointment"
      action={
        <Text variant="secondary" aria-hidden maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.counter}>
          {step} of {STEPS.confirm}
        </Text>
      }
      header={<StepProgress step={step} stepCount={STEPS.confirm} />}
      {...screenProps}
    >
      {heading ? (
        <Column gap="none">
          <Text variant="title" role="heading" aria-level={2} aria-live="polite">
            {heading}
          </Text>
          {subheading ? <Text color="textSecondary">{subheading}</Text> : null}
        </Column>
      ) : null}
      {children}
    </Container>
  );
}

const useStyles = createStyles(({spacing}) => ({counter: {paddingLeft: spacing.lg, paddingRight: spacing.md}}));
