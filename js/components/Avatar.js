import {useState} from 'react';
import {Image, Platform, StyleSheet, View} from 'react-native';
import {fonts, useTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

const AVATAR_TONES = ['primary', 'info', 'warning', 'success'];
const HONORIFIC = /^(dr|prof|mr|mrs|ms|mx)(\.\s*|\s+)/i;

export function getInitials(name) {
  const [nameWithoutCredentials] = name.trim().replace(HONORIFIC, '').split(',');
  const initials = nameWithoutCredentials
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => [...word][0]);
  return (initials.length > 2 ? [initials[0], initials[initials.length - 1]] : initials).join('').toUpperCase();
}

function getTone(name) {
  const hash = [...name].reduce((sum, character) => (sum * 31 + character.codePointAt(0)) % 9973, 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length];
}

/** On Android, React Native's Image sends `source.headers` only when the source is an array. */
function getImageSource(source) {
  return Platform.OS === 'android' ? [source] : source;
}

/** Decorative: the name is expected in text beside it. Initials show until `source` loads, and if it fails. */
export function Avatar({name = '', icon, source, size = 48, tone = getTone(name)}) {
  const {tones} = useTheme();
  const [failedUri, setFailedUri] = useState(null);
  const shape = {width: size, height: size, borderRadius: size / 2, backgroundColor: tones[tone].backgroundColor};
  const fontSize = Math.max(13, Math.round(size * 0.36));
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={tone} />
      ) : (
        <Text color={tone} allowFontScaling={false} style={[styles.initials, {fontSize, lineHeight: fontSize * 1.3}]}>
          {getInitials(name)}
        </Text>
      )}
      {source && source.uri !== failedUri ? (
        <Image
          source={getImageSource(source)}
          onError={() => setFailedUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  initials: {fontFamily: fonts.bold},
});
