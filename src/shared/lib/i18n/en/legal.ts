export const legal = {
  legal: {
    privacy: {
      title: 'Privacy',
      sections: [
        {
          heading: 'On your device',
          body: 'Your drafts, scenarios, photos, fill-ups, trips and settings are stored on this device, with your subscription status and a count of calculations that times the rating prompt. Photos are stored without their location tag. Your device’s own backup may include all of this.',
        },
        {
          heading: 'If you turn on sync',
          body: 'Your email address, your scenarios and their photos go to the Tallylane server, so that your other devices can fetch them. The address is used only for signing in. The server logs each request with its network address, to keep the service running.',
        },
        {
          heading: 'Deleting synced data',
          body: 'Deleting a scenario erases its figures from the server at the next sync, and its photos 30 days later. Delete account, in Settings, erases everything in the account at once.',
        },
        {
          heading: 'Location',
          body: 'Your location is read only while you record a trip. Trips and locations are never synced. They leave the device only in an export or backup that you make.',
        },
        {
          heading: 'What you share',
          body: 'A link carries the deal’s name and figures, and anyone who has it can read them. CSV files and backups aren’t encrypted, and go only where you send them.',
        },
        {
          heading: 'Purchases and ads',
          body: 'Your app store handles payment, and Tallylane never sees your card. Where an ad is shown, it is given none of your figures, photos or trips. The app has no analytics.',
        },
      ],
    },
    terms: {
      title: 'Terms',
      sections: [
        {
          heading: 'Estimates, not advice',
          body: 'Tallylane calculates from the figures you enter. It isn’t a lender, an offer of credit, or financial or tax advice. The contract you sign is what counts, so read it first.',
        },
        {
          heading: 'What is free',
          body: 'Loan and lease calculations, three saved scenarios, comparing, exporting and sync are free. The free plan may show ads below results.',
        },
        {
          heading: 'Tallylane Plus',
          body: 'Plus is billed by your app store each week, month or year at the price shown, and renews until you cancel there. After you cancel, it runs to the end of the period you paid for. Refunds follow the store’s rules.',
        },
        {
          heading: 'If Plus ends',
          body: 'Nothing is deleted. Every scenario stays readable and editable, though you can’t add more while you have three or more. The tools lock, and their data stays on your device and in your backups.',
        },
        {
          heading: 'Your data',
          body: 'What you enter stays yours. Sync may be unavailable at times, so keep a backup of what matters to you. Don’t use the app while driving.',
        },
      ],
    },
  },
};
