import {MD3LightTheme} from 'react-native-paper';
import {darkTheme, lightTheme} from '..';

const TONES = Object.keys(lightTheme.tones);
const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'rightEye', 'leftEye', ...TONES].flatMap((color) => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
    ['textSecondary', `${tone}Tint`],
  ]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'onPrimaryTint'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, {colors, paper}) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])('the field outline on %s has a contrast of at least 3', (background) => {
    expect(getContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });

  test('defines every colour that Paper uses', () => {
    expect(Object.keys(paper.colors).sort()).toEqual(Object.keys(MD3LightTheme.colors).sort());
  });
});
