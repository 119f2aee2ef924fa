import type { Translation } from '../../translation';
import type { en } from '../en';

export const browse: Translation<typeof en.browse> = {
  title: 'Explorar',
  overline: '{{places}} parques y cielos oscuros',
  search: 'Parques, localidades o países',
  countries: 'Países',
  nearYou: 'Cerca de ti',
  allCountries: 'Todos los países',
  placeCount_one: '{{count}} lugar',
  placeCount_other: '{{count}} lugares',
  parkCount_one: '{{count}} parque o lugar de cielo oscuro',
  parkCount_other: '{{count}} parques y lugares de cielo oscuro',
  certifiedCount_one: '{{count}} lugar de cielo oscuro certificado',
  certifiedCount_other: '{{count}} lugares de cielo oscuro certificados',
  townsOnly: 'Solo localidades',
  sortBy: 'Ordenar por',
  sort: { tonight: 'Hoy', week: 'Semana', nearest: 'Cercanía' },
  certified: 'Certificados',
  sortAgain: 'Hay cambios · Reordenar',
  noOrigin: {
    title: '¿Cerca de dónde?',
    message: 'Usa tu ubicación o elige una localidad para ordenar la lista por distancia desde allí.',
    action: 'Elegir punto de partida',
  },
  noCertified: {
    title: 'Sin lugares certificados',
    message:
      'Duskline no incluye ningún lugar de cielo oscuro certificado en este país. Sus otros parques pueden ser igual de oscuros.',
    action: 'Ver todos los lugares',
  },
  noParks: {
    title: 'Aquí no figuran parques',
    message: 'Busca una localidad para ver sus noches o mantén pulsado el mapa para puntuar cualquier sitio.',
    action: 'Abrir el mapa',
  },
};
