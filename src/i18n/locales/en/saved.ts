export const saved = {
  title: 'Saved',
  count_one: '{{count}} place',
  count_other: '{{count}} places',
  // A short button beside the title.
  add: 'Add',
  addPlace: 'Add a place',
  // Marks the place that the user set as home.
  home: 'Home',
  filter: 'Find a saved place',
  noMatch: 'No saved place matches “{{query}}”.',
  empty: {
    overline: 'No places yet',
    title: 'Keep your dark places',
    message: 'Save your backyard, a pull-off or a park, and hear when a good night is coming.',
  },
  name: {
    label: 'Name',
    placeholder: 'e.g. Backyard',
    empty: 'Enter a name with at least one visible character.',
    tooLong: 'Shorten the name to {{max}} characters or fewer.',
  },
  options: {
    open: 'Options for {{place}}',
    threshold: 'Reminder score',
    thresholdValue: '{{threshold}} or more',
    thresholdHint: 'Reminders arrive at noon, and never more than one a day.',
    rename: 'Rename',
    home: 'Home place',
    homeHint: 'Used by the watch and automatic night vision',
    cancelTrip: 'Cancel the trip',
  },
  delete: {
    title: 'Delete {{place}}?',
    message: 'Its reminders and trip are cancelled. Your journal entries stay.',
    done: 'Deleted {{place}}.',
  },
  reminder: {
    on: 'Remind me at {{threshold}} or more',
    off: 'Reminders off',
    unavailable: 'Reminders unavailable',
    // Spoken name of the switch. {{state}} is one of the three lines above.
    spoken: '{{state}}: {{place}}',
    denied: 'Notifications are off for Duskline, so reminders can’t reach you.',
    unreachable: {
      glow: 'Sky glow keeps this place at {{maxTotal}} or less, so it never reaches {{threshold}}.',
      glowCap:
        'Sky glow keeps this place at {{maxTotal}} or less, so it never reaches {{threshold}}. Most nights here score alike, so expect frequent reminders at a lower score.',
      usualCloud:
        'With the forecast off, this place scores {{maxTotal}} at most, so it never reaches {{threshold}}.',
    },
    // A button that lowers the reminder score.
    useThreshold: 'Use {{threshold}}',
  },
  notification: {
    // The name of the notification category in Android's settings.
    channel: 'Night reminders',
    tonightTitle: 'Tonight at {{place}}',
    laterTitle: '{{date}} at {{place}}',
    tripTitle: 'Your trip to {{place}}',
    score: {
      forecast: 'Scores {{total}} out of 100 with the cloud forecast.',
      blended: 'Scores {{total}} out of 100 with a blend of the forecast and usual clouds.',
      usual: 'Scores {{total}} out of 100 with usual clouds only.',
    },
    others_one: '{{count}} more saved place is worth a look.',
    others_other: '{{count}} more saved places are worth a look.',
  },
  trip: {
    // {{night}} is "Tonight" or a date.
    upcoming: 'You’re going · {{night}}',
    past: 'Your trip · {{night}}',
    scoreRose: 'The score rose from {{from}} to {{to}}.',
    scoreFell: 'The score fell from {{from}} to {{to}}.',
    newClosures_one: 'New closure:',
    newClosures_other: '{{count}} new closures:',
    liftedClosures_one: 'A closure has been lifted.',
    liftedClosures_other: '{{count}} closures have been lifted.',
    acknowledge: 'Got it',
    journalPrompt: 'How was the night? Note what you saw while it’s fresh.',
    writeEntry: 'Add a journal entry',
    dismiss: 'No thanks',
    more_one: '{{count}} more trip in Saved',
    more_other: '{{count}} more trips in Saved',
  },
  addSpot: {
    ownSpot: 'Or add your own spot',
    usePosition: 'Where I am now',
    usePositionHint: 'Works without a signal',
    useMap: 'Pick on the map',
    useMapHint: 'Touch and hold the spot on the map',
    denied: 'Location is off for Duskline. Allow it, or add the spot another way.',
    unavailable:
      'Your position couldn’t be found. Check that location is switched on, or add the spot another way.',
    privacy:
      'Spots stay on this phone. Forecasts are requested for a position rounded to about {{distance}}.',
    change: 'Choose another place',
    // {{offset}} is a distance and a direction, such as "12 km WNW".
    fromTown: '{{offset}} of {{town}}',
    save: 'Save place',
    saved: 'Saved {{place}}.',
    alreadySaved: 'This place is already in Saved.',
    water: 'This point seems to be on water. If that’s wrong, check the signs and that latitude comes first.',
    discard: {
      title: 'Discard this place?',
      message: 'It hasn’t been saved yet.',
      confirm: 'Discard',
    },
  },
  coordinates: {
    label: 'Latitude and longitude',
    hint: 'For example 44.4287, −110.5885 or 44°25′43″N 110°35′19″W, or a map link.',
    preview: 'Preview this spot',
    // {{latDirection}} and {{lonDirection}} are compass letters.
    position: '{{lat}}°\u00a0{{latDirection}}, {{lon}}°\u00a0{{lonDirection}}',
    problem: {
      empty: 'Enter a latitude and a longitude, such as 44.4287, −110.5885.',
      incomplete: 'That’s only one value. Enter the latitude, then the longitude.',
      ambiguous:
        'These numbers can be read in more than one way. Put a semicolon between latitude and longitude, as in 48,137; 11,575.',
      unreadable: 'These aren’t coordinates that Duskline can read. Try the form 44.4287, −110.5885.',
      linkWithoutCoordinates:
        'This link holds no coordinates. Open it in your map app and copy the coordinates from there.',
      latitudeRange: 'Latitude must be between 90° south and 90° north. Check that it comes first.',
      longitudeRange: 'Longitude must be between 180° west and 180° east.',
      minutesRange: 'Minutes and seconds must be below 60.',
      sameAxis: 'One value must be north or south, and the other east or west.',
      signConflict: 'Use a minus sign or a compass letter, not both.',
      ambiguousLetter: '“O” can mean east or west. Use E or W.',
    },
  },
} as const;
