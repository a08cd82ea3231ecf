const missingIntl = ['PluralRules', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Locale'];

/** Node and Chromium have these, so only a phone would show that Hermes doesn't. */
module.exports = {
  files: ['index.tsx', '{app,src}/**/*.{ts,tsx}'],
  rules: {
    'no-restricted-properties': [
      'error',
      ...missingIntl.map((property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' })),
    ],
  },
};
