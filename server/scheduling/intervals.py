"""Half-open intervals of Unix time in whole seconds."""

from collections.abc import Iterable, Sequence

Interval = tuple[int, int]


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    """Return `intervals` sorted, with those that touch or overlap joined."""
    merged: list[Interval] = []
    for start, end in sorted(intervals):
        if merged and start <= merged[-1][1]:
            merged[-1] = (merged[-1][0], max(merged[-1][1], end))
        else:
            merged.append((start, end))
    return merged


def subtract_intervals(intervals: Sequence[Interval], removed: Sequence[Interval]) -> list[Interval]:
    """Return the parts of `intervals` outside `removed`. Each argument is sorted and has no overlap within itself."""
    remaining: list[Interval] = []
    index = 0
    for start, end in intervals:
        while index < len(removed) and removed[index][0] < end:
            removed_start, removed_end = removed[index]
            if removed_start > start:
                remaining.append((start, removed_start))
            start = max(start, removed_end)
            if removed_end > end:
                # It can also cover the start of the next interval.
                break
            index += 1
        if start < end:
            remaining.append((start, end))
    return remaining
