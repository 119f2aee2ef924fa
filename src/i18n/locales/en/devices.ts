// Widgets and the watch have room for few words: keep each text about as short as the English one.
export const devices = {
  noBestHours: 'No best hours',
  weatherCredit: 'Weather: Open-Meteo',
  forecastOverHours: 'Forecast over {{hours}} h old',
  forecastOverDays_one: 'Forecast over {{count}} day old',
  forecastOverDays_other: 'Forecast over {{count}} days old',
  widget: {
    // The name and description in the system's widget gallery.
    name: 'Best sky',
    description: 'Tonight’s best sky among your saved places.',
    emptyTitle: 'No saved places',
    emptyMessage: 'Save a place to see its sky here.',
    expiredTitle: 'Scores out of date',
    expiredMessage: 'Open Duskline to update them.',
  },
  watch: {
    // The name and description in the watch face's list of complications.
    complicationName: 'Tonight’s score',
    complicationDescription: 'The night sky at your home place.',
    // Spoken by VoiceOver for the control that steps through the nights.
    pagerLabel: 'Night',
    waitingTitle: 'No scores yet',
    waitingMessage: 'Open Duskline on your iPhone.',
    emptyTitle: 'No home place',
    emptyMessage: 'Choose one in Duskline on your iPhone.',
    expiredTitle: 'Scores out of date',
    expiredMessage: 'Open Duskline on your iPhone to update them.',
  },
  // The app for Apple Vision Pro, which shows a park's night sky all around the viewer.
  headset: {
    title: 'Park skies',
    park: 'Park',
    night: 'Night',
    time: 'Time at the park',
    enterSky: 'Step under the sky',
    leaveSky: 'Leave the sky',
    faintestStars: 'Stars to magnitude {{magnitude}}',
    disclaimer: 'A computed clear sky. Sky glow is an estimate, and the Moon is enlarged.',
    failureTitle: 'The sky can’t be shown',
    failureMessage: 'Close Duskline and open it again.',
  },
} as const;
