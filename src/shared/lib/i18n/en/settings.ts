export const settings = {
  settings: {
    regionAndUnits: 'Region and units',
    region: 'Region',
    currency: 'Currency',
    search: { region: 'Search regions', currency: 'Search currencies' },
    unit: 'Distance',
    units: { mi: 'Miles', km: 'Kilometres' },
    savedDealsKeep: 'Saved deals keep their own currency and tax rules.',
    calculators: 'Calculators',
    rebateHint: 'Remembered for {{region}}. A deal can differ, under More options.',
    referenceRate: 'Reference rate',
    referenceRateHint:
      'Optional: the APR you could get elsewhere. Each deal then shows what its rate costs or saves.',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    sections: [
      {
        heading: 'Right to the cent',
        body: 'Tallylane works in exact decimals and rounds as a contract does, so every summary adds up. It needs no connection and no account.',
      },
      {
        heading: 'If the dealer’s number differs',
        body: 'Tax rules and fees vary from place to place. Match the worksheet under More options, then use Check a quote to see what is left unexplained.',
      },
      {
        heading: 'Credits',
        body: 'The typeface is Manrope, under the SIL Open Font License. Icons are from Lucide, under the ISC License. Region and currency data is from Unicode CLDR.',
      },
    ],
  },
};
