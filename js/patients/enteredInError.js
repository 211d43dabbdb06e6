import {StyleSheet} from 'react-native';
import {Notice, useConfirm, useMutationFeedback} from '../components';
import {getDateInZone} from '../utilities/DateTime';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';

export const enteredInErrorStyles = StyleSheet.create({struckThrough: {textDecorationLine: 'line-through'}});

/** Returns a function that builds the ActionMenu item which, after a question, calls `mark` for the entry `noun`. */
export function useErrorMarking() {
  const confirm = useConfirm();
  const runMutation = useMutationFeedback();

  async function confirmMarking(noun, mark, consequence) {
    const isConfirmed = await confirm({
      title: `Mark this ${noun} as entered in error?`,
      message: `Staff will still see it, struck through. ${consequence} This can’t be undone.`,
      confirmLabel: 'Mark in error',
      destructive: true,
    });
    if (isConfirmed) {
      await runMutation(mark(), 'Marked as entered in error');
    }
  }

  return (noun, mark, consequence = 'The patient will no longer see it.') => ({
    label: 'Mark as entered in error',
    icon: 'format-strikethrough-variant',
    destructive: true,
    requiresConnection: true,
    onPress: () => confirmMarking(noun, mark, consequence),
  });
}

export function describeErrorMark({enteredInErrorAt, enteredInErrorBy}, timeZone) {
  return `Marked by ${enteredInErrorBy} on ${formatDate(getDateInZone(enteredInErrorAt, timeZone))}`;
}

export function EnteredInErrorNotice({entry}) {
  const {timeZone} = useSession();
  if (!entry.enteredInErrorAt) {
    return null;
  }
  return <Notice tone="warning" title="Entered in error" message={describeErrorMark(entry, timeZone)} />;
}
