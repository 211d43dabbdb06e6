const STANDARD_PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 640};

const VARIANTS = {
  'light-390': {colorScheme: 'light', viewport: STANDARD_PHONE, fontScale: 1},
  'dark-390': {colorScheme: 'dark', viewport: STANDARD_PHONE, fontScale: 1},
  'light-320': {colorScheme: 'light', viewport: SMALL_PHONE, fontScale: 1},
  'dark-320': {colorScheme: 'dark', viewport: SMALL_PHONE, fontScale: 1},
  'large-text': {colorScheme: 'light', viewport: STANDARD_PHONE, fontScale: 2},
  // No phone has this size. It shows a long screen without scrolling.
  tall: {colorScheme: 'light', viewport: {width: 390, height: 1800}, fontScale: 1},
};

const DEFAULT_VARIANT_NAMES = Object.keys(VARIANTS).filter((name) => name !== 'tall');

module.exports = {DEFAULT_VARIANT_NAMES, VARIANTS};
