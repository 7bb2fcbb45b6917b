export const legal = {
  questions: 'Questions',
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'On your device',
        body: 'Your log is stored on this device, and Brimlog works with no account. The phone’s own backup may include it. Brimlog has no advertising, analytics or crash reporting.',
      },
      {
        heading: 'Sync and cloud backup',
        body: 'If you sign in, our server stores your email address, the name you give, and your vehicles, logs and cloud backups. They travel encrypted, but the server can read them. It uses them only to sync and share your log, and mails you only sign-in codes and invitations. To limit abuse, it keeps a scrambled form of your IP address for a few hours.',
      },
      {
        heading: 'Sharing',
        body: 'People you invite see that vehicle’s whole log, with notes, places, plate, VIN and prices, and the name of whoever added each entry. Only the owner sees email addresses. Someone who is removed keeps the copy that their device already has.',
      },
      {
        heading: 'Location and maps',
        body: 'Your position is used on the device to list nearby stations. It is stored only as the place of a fill-up, when you choose one, and then syncs with that fill-up. Opening the map contacts Google, which sees your IP address and the area shown.',
      },
      {
        heading: 'Camera and photos',
        body: 'Receipts are read on the device. The photo is never uploaded, and Brimlog deletes its copy afterwards. On a phone, the reader is Google’s ML Kit, which may send Google figures about its own performance, but not the photo or its text.',
      },
      {
        heading: 'Purchases',
        body: 'Apple or Google takes the payment. Brimlog learns only whether the subscription is active, and never sees your payment details. If you are signed in, our server checks the subscription with the store.',
      },
      {
        heading: 'Deleting',
        body: '“Delete all data” in Settings removes everything from this device. “Delete account” in Sync & Sharing removes your account, vehicles and backups from the server. Entries that you added to other people’s vehicles keep their numbers, and lose your name, notes, tags and places.',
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
