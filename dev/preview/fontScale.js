import {Dimensions, StyleSheet, Text, TextInput} from 'react-native';

function getScaledStyle({style, allowFontScaling = true, maxFontSizeMultiplier}, fontScale) {
  if (!allowFontScaling) {
    return style;
  }
  const scale = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const {fontSize, lineHeight} = StyleSheet.flatten(style);
  return [style, fontSize && {fontSize: fontSize * scale}, lineHeight && {lineHeight: lineHeight * scale}];
}

/** Emulates a phone's text size setting, which react-native-web lacks. Call it before the first render. */
export function emulateFontScale(fontScale) {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), {fontScale});
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput]) {
    const {render} = component;
    component.render = (props, ref) => render({...props, style: getScaledStyle(props, fontScale)}, ref);
  }
}
