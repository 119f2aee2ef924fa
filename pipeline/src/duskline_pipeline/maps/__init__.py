"""Web Mercator tiles for the map: the glow overlay, land outlines and town labels."""
