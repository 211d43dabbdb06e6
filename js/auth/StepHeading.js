import {Column, Text} from '../components';

export function StepHeading({title, message}) {
  return (
    <Column gap="xs">
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}
