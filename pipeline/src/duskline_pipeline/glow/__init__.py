"""Sky glow, modelled from light sources."""
