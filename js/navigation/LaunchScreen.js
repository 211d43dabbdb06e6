import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {EyeMark} from '../components';
import {createStyles} from '../theme';

/** Fills the window when there is no navigator. Without `children` it shows the mark as a loading state. */
export function LaunchScreen({children}) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        {children ?? (
          <View accessible role="progressbar" aria-label="Opening Fovea" aria-busy style={styles.mark}>
            <EyeMark size={96} color="primary" />
          </View>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, justifyContent: 'center', padding: spacing.lg},
  mark: {alignItems: 'center'},
}));
