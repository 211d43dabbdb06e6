import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {MAX_BAR_FONT_SCALE} from '../theme';

const MaxFontScaleContext = createContext(undefined);

/** Limits the text in `children` to MAX_BAR_FONT_SCALE. */
export function BarFontScale({children}) {
  return <MaxFontScaleContext.Provider value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext.Provider>;
}

/** Returns the limit of the enclosing BarFontScale, or undefined. */
export function useMaxFontScale() {
  return useContext(MaxFontScaleContext);
}

/** Returns the scale at which the caller's text is drawn. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, useMaxFontScale() ?? Infinity);
}
