import type { Translation } from '../../translation';
import type { en } from '../en';

export const field: Translation<typeof en.field> = {
  exit: 'Feldmodus beenden',
  whereToLook: 'Sternkarte',
  addNote: 'Neue Notiz',
  countdown: {
    darknessStart: 'Volle Dunkelheit in',
    darknessEnd: 'Volle Dunkelheit noch',
    sunrise: 'Sonnenaufgang in',
  },
  countdownTime: {
    darknessStart: 'um {{time}}',
    darknessEnd: 'bis {{time}}',
    sunrise: 'um {{time}}',
  },
  countdownSpoken: {
    darknessStart: 'Volle Dunkelheit in {{duration}}, um {{time}}',
    darknessEnd: 'Noch {{duration}} volle Dunkelheit, bis {{time}}',
    sunrise: 'Sonnenaufgang in {{duration}}, um {{time}}',
  },
  darknessBegun: 'Die volle Dunkelheit hat begonnen.',
  darknessEnded: 'Die volle Dunkelheit ist seit {{time}} vorbei.',
  continuousDarkness: 'Rund um die Uhr dunkel',
  darkestAt: 'Am dunkelsten gegen {{time}}',
  event: {
    coreUp: 'Milchstraßenkern über 10°',
    coreDown: 'Milchstraßenkern unter 10°',
  },
  brightness: {
    title: 'Displayhelligkeit',
    explanation:
      'Der Feldmodus dimmt das Display auf diese Stufe und lässt es an. Danach gilt wieder deine eigene Helligkeit.',
    adaptive: 'Bei automatischer Helligkeit dimmt sich dein Handy selbst, bis du hier eine Stufe wählst.',
    failed:
      'Das Display ließ sich nicht dimmen oder wach halten. Nutze die Displayeinstellungen deines Handys.',
  },
};
