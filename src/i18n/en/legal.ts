export const legal = {
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'On your device',
        body: 'Your log is stored on this device, and Brimlog works with no account. The phone’s own backup may include it. Brimlog has no advertising, analytics or crash reporting.',
      },
      {
        heading: 'Purchases',
        body: 'Apple or Google takes the payment. Brimlog learns only whether the subscription is active, and never sees your payment details.',
      },
      {
        heading: 'Deleting',
        body: '“Delete all data” in Settings removes everything from this device.',
      },
    ],
  },
  terms: {
    title: 'Terms',
    sections: [
      {
        heading: 'The subscription',
        body: 'Brimlog Plus is a yearly subscription, charged to your App Store or Google Play account at the price shown before you buy. It renews unless you cancel it in the store at least 24 hours before the year ends. Refunds are handled by the store, whose own terms also apply.',
      },
      {
        heading: 'If it ends',
        body: 'Nothing is deleted. One vehicle stays editable and the others become read-only. You can always view, export and back up all of them.',
      },
      {
        heading: 'Your log',
        body: 'What you enter is yours. Figures and reminders are worked out from it, and do not replace the maker’s service schedule or a mechanic’s advice.',
      },
    ],
  },
} as const;
