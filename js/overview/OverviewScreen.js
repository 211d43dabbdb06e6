import {useState} from 'react';
import {useGetOverviewQuery} from '../api/generatedApi';
import {
  Button,
  Card,
  Column,
  EmptyState,
  QueryState,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonCard,
  Tabs,
  Text,
  TileGrid,
} from '../components';
import {radius} from '../theme';
import {getToday} from '../utilities/DateTime';
import {getWeekStart} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {buildBars, FIGURES} from './figures';
import {FigureTiles} from './FigureTiles';
import {OptometristChart} from './OptometristChart';
import {WeekChart} from './WeekChart';

const PERIODS = [
  {value: 'past', label: 'Last 8 weeks'},
  {value: 'upcoming', label: 'Next 8 weeks'},
];

const hasNoActivity = ({practice}) => Object.values(practice.total).every((value) => !value);

function OverviewSkeleton() {
  return (
    <Column>
      <Skeleton width={128} height={24} />
      <TileGrid columns={2}>
        {FIGURES.map(({key}) => (
          <Skeleton key={key} height={76} borderRadius={radius.field} />
        ))}
      </TileGrid>
      <SkeletonCard detailCount={5} />
    </Column>
  );
}

function OverviewCharts({overview, figures, figureKey, onSelectFigure, optometristId, onSelectOptometrist}) {
  const {timeZone} = useSession();
  const {weekStarts, practice, optometrists} = overview;
  const figure = figures.find(({key}) => key === figureKey) ?? figures[0];
  const optometrist = optometrists.find(({id}) => id === optometristId);
  const series = optometrist ?? practice;

  return (
    <>
      <SectionHeader
        title={optometrist?.displayName ?? 'Whole practice'}
        action={
          optometrist && <Button variant="text" compact label="Show all" onPress={() => onSelectOptometrist(null)} />
        }
      />
      <FigureTiles figures={figures} total={series.total} selectedKey={figure.key} onSelect={onSelectFigure} />
      <Card>
        <Column gap="none">
          <SectionHeader title={`${figure.label} by week`} />
          <Text variant="secondary">{figure.description}</Text>
        </Column>
        <WeekChart
          weekStarts={weekStarts}
          currentWeekStart={getWeekStart(getToday(timeZone))}
          bars={buildBars(figure, series.weeks)}
        />
      </Card>
      {optometrists.length > 1 && (
        <Card>
          <Column gap="none">
            <SectionHeader title={`${figure.label} by optometrist`} />
            <Text variant="secondary">Tap a name to see only their weeks.</Text>
          </Column>
          <OptometristChart
            optometrists={optometrists}
            bars={buildBars(
              figure,
              optometrists.map(({total}) => total),
            )}
            selectedId={optometristId}
            onSelect={onSelectOptometrist}
          />
        </Card>
      )}
    </>
  );
}

export function OverviewScreen({navigation}) {
  const [period, setPeriod] = useState('past');
  const [figureKey, setFigureKey] = useState(FIGURES[0].key);
  const [optometristId, setOptometristId] = useState(null);
  const query = useGetOverviewQuery({period});

  return (
    <Screen
      title="Overview"
      header={<Tabs options={PERIODS} value={period} onChange={setPeriod} />}
      onRefresh={query.refetch}
    >
      <QueryState
        query={query}
        skeleton={<OverviewSkeleton />}
        isEmpty={hasNoActivity}
        empty={
          <EmptyState
            icon="chart-bar"
            title="No visits in these weeks"
            message="Once patients book, you’ll see visits, no-shows and how full the schedule is."
            action={{label: 'Invite patients', onPress: () => navigation.navigate('Invites')}}
          />
        }
      >
        {(overview) => (
          <OverviewCharts
            overview={overview}
            figures={FIGURES.filter(({periods}) => !periods || periods.includes(period))}
            figureKey={figureKey}
            onSelectFigure={setFigureKey}
            optometristId={optometristId}
            onSelectOptometrist={setOptometristId}
          />
        )}
      </QueryState>
    </Screen>
  );
}
