import {FlatList, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {createStyles} from '../theme';
import {Divider} from './Layout';
import {Notice} from './Notice';
import {hasQueryFailed, QueryState} from './QueryState';
import {SectionHeader} from './SectionHeader';
import {useRefreshControl} from './useRefreshControl';

const getItemId = (item) => item.id;

function GroupedCell({isFirst, isLast, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider bold />}
      {children}
    </View>
  );
}

function PageStatus({query}) {
  if (query.isLoadingMore) {
    return <ActivityIndicator aria-label="Loading more" />;
  }
  if (query.error && query.currentData?.next) {
    return (
      <Notice
        tone="neutral"
        message="Couldn’t load the rest of the list."
        action={{label: 'Try again', onPress: query.loadMore}}
      />
    );
  }
  return null;
}

/**
 * A virtualised list, with every QueryState state, for a `query` whose data is `{results, next}`.
 * Rows are drawn as one card per run of equal `getSectionTitle(item)`; with `grouped={false}` each draws its own.
 */
export function PagedList({
  query,
  items = query.currentData?.results,
  renderItem,
  getSectionTitle,
  keyExtractor = getItemId,
  grouped = true,
  header,
  footer,
  empty,
  skeleton,
  onRefresh,
  ...listProps
}) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh ?? (() => !query.isUninitialized && query.refetch()));
  const rows = hasQueryFailed(query) || !items ? [] : items;

  function startsGroup(index) {
    return (
      index === 0 || index === rows.length || getSectionTitle?.(rows[index]) !== getSectionTitle?.(rows[index - 1])
    );
  }

  function renderRow({item, index}) {
    const isFirst = startsGroup(index);
    const sectionTitle = isFirst && getSectionTitle?.(item);
    return (
      <>
        {sectionTitle ? <SectionHeader title={sectionTitle} style={styles.block} /> : null}
        {grouped ? (
          <GroupedCell isFirst={isFirst} isLast={startsGroup(index + 1)}>
            {renderItem(item, index)}
          </GroupedCell>
        ) : (
          <View style={styles.block}>{renderItem(item, index)}</View>
        )}
      </>
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={keyExtractor}
      renderItem={renderRow}
      onEndReached={() => !query.error && query.loadMore?.()}
      onEndReachedThreshold={1}
      initialNumToRender={15}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <View style={[styles.column, styles.block]}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.state}>
          <QueryState query={query} skeleton={skeleton}>
            {() => empty ?? null}
          </QueryState>
        </View>
      }
      ListFooterComponent={
        <View style={styles.column}>
          <PageStatus query={query} />
          {footer}
        </View>
      }
      {...listProps}
    />
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  content: {flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  column: {gap: spacing.md},
  block: {marginBottom: spacing.md},
  state: {flexGrow: 1},
  cell: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstCell: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastCell: {
    marginBottom: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
