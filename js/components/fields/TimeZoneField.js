import {useState} from 'react';
import {useController} from 'react-hook-form';
import {FlatList, StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {formatTime} from '../../utilities/DateTime';
import {joinDetails} from '../../utilities/Formatting';
import {formatUtcOffset, getTimeZoneCity, listCities, searchCities} from '../../utilities/TimeZones';
import {EmptyState} from '../EmptyState';
import {SearchField} from '../SearchField';
import {Sheet} from '../Sheet';
import {ChoiceRow} from './ChoiceFields';
import {PickerButton} from './PickerButton';

function TimeZoneSearch({value, onSelect}) {
  const isSelected = ({timeZone, city}) => timeZone === value && city === getTimeZoneCity(value);
  const [cities] = useState(() => listCities().sort((first, second) => isSelected(second) - isSelected(first)));
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField label="Search by city" value={searchText} onChangeText={setSearchText} frameStyle={styles.search} />
      <FlatList
        data={searchCities(cities, searchText)}
        keyExtractor={({timeZone, city}) => `${timeZone} ${city}`}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({item: {timeZone, city}}) => (
          <ChoiceRow
            title={city}
            subtitle={joinDetails(`${formatTime(Date.now(), timeZone)} now`, formatUtcOffset(timeZone))}
            checked={isSelected({timeZone, city})}
            onPress={() => onSelect(timeZone)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            compact
            icon="earth"
            title="No city found"
            message="Try the nearest large city that keeps the same time."
          />
        }
      />
    </>
  );
}

/** Holds an IANA time zone name. */
export function TimeZoneField({control, name, label = 'Time zone', ...props}) {
  const {field, fieldState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(timeZone) {
    field.onChange(timeZone);
    setIsOpen(false);
  }

  return (
    <>
      <PickerButton
        label={label}
        icon="earth"
        text={field.value && `${getTimeZoneCity(field.value)} time (${formatUtcOffset(field.value)})`}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <Sheet visible={isOpen} title={label} scroll={false} onClose={() => setIsOpen(false)}>
        <TimeZoneSearch value={field.value} onSelect={selectTimeZone} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: spacing.lg},
  list: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
