import {StyleSheet} from 'react-native';
import {Column, ProgressBar, Row, Text} from '../components';

/** A horizontal bar under its label and value. Its parent carries the accessible name. */
export function BarRow({label, bar}) {
  return (
    <Column gap="xs" flex={1} aria-hidden>
      <Row justify="space-between" align="flex-end">
        <Text style={styles.label}>{label}</Text>
        <Text variant="bodyStrong" tabular>
          {bar.text}
        </Text>
      </Row>
      <ProgressBar progress={bar.fraction} label={label} />
    </Column>
  );
}

const styles = StyleSheet.create({label: {flexShrink: 1}});
