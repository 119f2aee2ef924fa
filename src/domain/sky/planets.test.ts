import { DEATH_VALLEY, listSkyItems } from '@test/support/sky';

function listPlanetNames(nightDate: string) {
  return listSkyItems('planet', DEATH_VALLEY, nightDate).map(({ planet }) => planet);
}

describe('planets', () => {
  test('are listed brightest first', () => {
    expect(listPlanetNames('2025-01-20')).toEqual(['venus', 'jupiter', 'mars', 'saturn']);
  });

  test('name the constellation and a nearby star', () => {
    const mars = listSkyItems('planet', DEATH_VALLEY, '2025-06-16').find(({ planet }) => planet === 'mars');

    expect(mars).toMatchObject({ constellation: { id: 'Leo' }, nearbyStar: { names: { en: 'Regulus' } } });
  });

  test('include Mercury at a favourable elongation', () => {
    expect(listPlanetNames('2024-03-24')).toContain('mercury');
  });

  test('exclude Jupiter at solar conjunction', () => {
    expect(listPlanetNames('2025-06-24')).not.toContain('jupiter');
  });
});

describe('conjunctions', () => {
  test('find Jupiter and Saturn 0.1° apart on 21 December 2020', () => {
    expect(listSkyItems('conjunction', DEATH_VALLEY, '2020-12-21')).toMatchObject([
      { bodies: ['jupiter', 'saturn'], separationDegrees: expect.closeTo(0.1, 1), targetId: 'planet:saturn' },
    ]);
  });

  test('exclude the same pair while it is 4° apart', () => {
    expect(listSkyItems('conjunction', DEATH_VALLEY, '2020-11-10')).toEqual([]);
  });

  test('find the Moon beside Mars on 13 January 2025', () => {
    expect(
      listSkyItems('conjunction', DEATH_VALLEY, '2025-01-13').map(({ bodies }) => bodies),
    ).toContainEqual(['moon', 'mars']);
  });
});
