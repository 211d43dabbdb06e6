import {Card} from './Card';
import {Column} from './Layout';
import {Skeleton} from './Skeleton';

/** The skeleton of a card with a title and `detailCount` labelled values. */
export function SkeletonCard({detailCount = 3}) {
  return (
    <Card>
      <Skeleton width="55%" height={26} />
      {Array.from({length: detailCount}, (_, index) => (
        <Column key={index} gap="sm">
          <Skeleton width="30%" height={12} />
          <Skeleton width="80%" />
        </Column>
      ))}
    </Card>
  );
}
