/** Update this whenever the app or the server stores or sends something new. */
export const PRIVACY_STATEMENT = [
  {
    title: 'On this phone',
    description:
      'Your settings, tracks and notes are stored on this phone, and in its backups if you make them. The app has no adverts, analytics or crash reporting. It doesn’t contact our server until you sign in or join a boat.',
  },
  {
    title: 'The chart',
    description:
      'Map tiles come straight from Mapbox, in the app and on a shared link’s page. Mapbox sees the viewer’s IP address and which tiles are asked for, which shows roughly where the boat is.',
  },
  {
    title: 'With an account',
    description:
      'Our server keeps your e-mail address and a name for each signed-in phone. Sign-in codes go out through our mail provider. To stop codes being guessed, the server counts tries for about an hour under hashes of e-mail and IP addresses. Its log holds no addresses or positions.',
  },
  {
    title: 'With Premium',
    description:
      'Apple or Google takes the payment and is given a random number that stands for your account. Our server keeps the store’s reference and the date it runs to. We never see your payment details.',
  },
  {
    title: 'Once you set up crew or share a link',
    description:
      'While you have Premium, the phone that keeps watch sends every watch to our server: anchor, rode, circle and zones, the boat’s position, alarms and battery level. The server keeps the boat’s name and length, and for each watch its figures, its alarms and the last position, never the track. Your crew see the latest watch. Anyone with a link sees the boat’s name and that one watch until you revoke it.',
  },
  {
    title: 'As crew',
    description:
      'Our server keeps, and everyone on the boat sees, your phone’s name and battery level, when it was last seen, whether it can be woken and what you acknowledge. Your own position is never sent to our server.',
  },
  {
    title: 'Deleting',
    description:
      'Deleting a session in History also deletes the server’s copy and its links, once this phone is signed in and online. Deleting your account removes your address, boat, watches, links and purchase record from the server. It does not cancel a subscription.',
  },
];
