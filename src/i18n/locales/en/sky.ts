export const sky = {
  target: {
    sun: 'Sun',
    moon: 'Moon',
    core: 'Milky Way core',
    aurora: 'Aurora',
    mercury: 'Mercury',
    venus: 'Venus',
    mars: 'Mars',
    jupiter: 'Jupiter',
    saturn: 'Saturn',
  },
  // The night on which a meteor shower is most active. `shower` is a plural name, such as "Perseids".
  showerPeak: '{{shower}} peak',
  eclipse: {
    total: 'Total lunar eclipse',
    partial: 'Partial lunar eclipse',
    penumbral: 'Penumbral lunar eclipse',
  },
} as const;
