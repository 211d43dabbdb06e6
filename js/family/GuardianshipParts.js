import {Avatar, Column, Icon, Row, Text} from '../components';
import {formatDate} from '../utilities/PlainDate';

export function describeEnd({endsOn, hasEnded}) {
  if (!endsOn) {
    return 'Access has no end date';
  }
  return `Access ${hasEnded ? 'ended' : 'ends'} on ${formatDate(endsOn)}, their 18th birthday`;
}

export function PersonHeading({name, detail}) {
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Column gap="none" flex={1}>
        <Text variant="rowTitle">{name}</Text>
        <Text variant="secondary">{detail}</Text>
      </Column>
    </Row>
  );
}

export function AccessLine({icon, text}) {
  return (
    <Row>
      <Icon name={icon} size={20} />
      <Column flex={1}>
        <Text variant="secondary">{text}</Text>
      </Column>
    </Row>
  );
}
