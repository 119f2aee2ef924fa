"""The sky: stars, constellations, the Milky Way, sights, meteor showers and the Moon."""
