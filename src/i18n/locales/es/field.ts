import type { Translation } from '../../translation';
import type { en } from '../en';

export const field: Translation<typeof en.field> = {
  exit: 'Salir del modo campo',
  whereToLook: 'Dónde mirar',
  addNote: 'Añadir nota',
  countdown: {
    darknessStart: 'Oscuridad total en',
    darknessEnd: 'Oscuridad restante',
    sunrise: 'El sol sale en',
  },
  countdownTime: {
    darknessStart: 'Inicio: {{time}}',
    darknessEnd: 'Fin: {{time}}',
    sunrise: 'Salida: {{time}}',
  },
  countdownSpoken: {
    darknessStart: 'Oscuridad total en {{duration}}. Inicio: {{time}}',
    darknessEnd: 'Oscuridad total restante: {{duration}}. Fin: {{time}}',
    sunrise: 'El sol sale en {{duration}}. Hora: {{time}}',
  },
  darknessBegun: 'Ya hay oscuridad total.',
  darknessEnded: 'La oscuridad total terminó ({{time}}).',
  continuousDarkness: 'Oscuridad las 24 horas',
  darkestAt: 'Máxima oscuridad: {{time}} aprox.',
  event: { coreUp: 'Asoma el centro galáctico', coreDown: 'Baja el centro galáctico' },
  brightness: {
    title: 'Brillo de la pantalla',
    explanation:
      'El modo campo baja el brillo a este nivel y mantiene la pantalla encendida. Al salir, vuelve tu nivel habitual.',
    adaptive: 'Con el brillo adaptativo activado, el teléfono se atenúa solo hasta que elijas un nivel aquí.',
    failed:
      'No se pudo atenuar la pantalla o mantenerla encendida. Usa los ajustes de pantalla del teléfono.',
  },
};
