export const night = {
  previous: 'Previous night',
  next: 'Next night',
  openPlace: 'All nights at this place',
  scoreGuide: 'How the score works',
  cloudSource: 'Clouds: {{source}}',
  // Each describes the Moon, under the name of its phase.
  moonStatus: {
    moonrise: 'Rises {{time}}',
    moonset: 'Sets {{time}}',
    moonUp: 'Up all night',
    moonDown: 'Down all night',
  },
  parts: {
    title: 'Why this score',
    value: '{{value}} / 25',
    name: { moon: 'Moon', cloud: 'Clouds', glow: 'Sky glow', darkHours: 'True darkness' },
    sum: 'The four parts add up to {{total}}.',
    capped: 'The parts add up to {{sum}}, but a part below 10 caps the night at {{total}}.',
    smokeCapped: 'The parts add up to {{sum}}, but heavy smoke caps the night at {{total}}.',
    moonDown: 'The Moon, {{lit}} lit, is below the horizon for all of the darkest hours.',
    moonUp: 'The Moon, {{lit}} lit, is up for all of the darkest hours.',
    moonPartly: 'The Moon, {{lit}} lit, is up for {{share}} of the darkest hours.',
    cloud: {
      forecast: 'The forecast gives {{cloud}} cloud over the darkest hours.',
      blended:
        'About {{cloud}} cloud. The forecast counts for {{weight}} of that, and usual clouds for the rest.',
      usual: 'About {{cloud}} cloud is usual here at this time of year.',
    },
    glow: 'The sky overhead is about {{magnitude}} mag/arcsec², or class {{bortleClass}} on the Bortle scale, where 1 is darkest and 9 brightest.',
    glowAssumed: 'A natural sky of {{magnitude}} mag/arcsec² is assumed.',
    darkness: 'The Sun is more than 18° below the horizon for {{duration}}. Eight hours earn all 25 points.',
    noDarkness:
      'The Sun never gets 18° below the horizon. The Moon and clouds are scored for the two hours around midnight.',
  },
  basis: {
    satelliteImage:
      'Sky glow is an estimate from a satellite night-light image ({{period}}), not a measurement.',
    satelliteRadiance:
      'Sky glow is an estimate from satellite night-light data ({{period}}), not a measurement.',
    glowAssumed: 'Sky glow is assumed: there is no night-light data for this place.',
    climateEstimate: 'Usual clouds are an estimate of the local climate, not weather records.',
    weatherRecords: 'Usual clouds are an estimate from weather records ({{period}}).',
  },
  times: {
    title: 'Times',
    // {{offset}} is a time zone such as "UTC−7".
    zone: 'Times are local to the place ({{offset}}).',
    sunset: 'Sunset',
    civilDusk: 'Civil twilight ends',
    darknessStart: 'True darkness begins',
    darknessEnd: 'True darkness ends',
    civilDawn: 'Civil twilight begins',
    sunrise: 'Sunrise',
    moonrise: 'Moonrise',
    moonset: 'Moonset',
  },
  unknown: {
    title: 'What we don’t know',
    usual: 'No forecast counts for this night, so the real sky may be much clearer or cloudier.',
    blended: 'This far ahead the forecast often changes. Look again nearer the night.',
    smoke: 'Smoke is unknown for this night.',
    horizon: 'Hills, trees and nearby lamps are not taken into account.',
  },
} as const;
