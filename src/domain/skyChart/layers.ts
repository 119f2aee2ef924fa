/** `directions` holds x, y and z of a J2000 unit vector for each point. */
export interface PointLayer {
  count: number;
  directions: Float32Array;
}

/** Brightest first, so the stars up to any limiting magnitude are a prefix. */
export interface StarField extends PointLayer {
  magnitudes: Float32Array;
  /** B−V: about −0.3 for blue stars, 0.65 for the Sun and 1.8 for red stars. */
  colorIndexes: Float32Array;
}

/**
 * Round blobs whose sum is the Milky Way's brightness, with about 1 at its brightest.
 * A blob adds `intensity × exp(−4.5 × (distance / radius)²)`, which has faded to 1% at its radius.
 */
export interface MilkyWayBlobs extends PointLayer {
  radiiDegrees: Float32Array;
  intensities: Float32Array;
}

export interface ChartLayers {
  stars: StarField;
  milkyWay: MilkyWayBlobs;
  /** Points 2n and 2n + 1 are the ends of line segment n. */
  constellationSegments: PointLayer;
}
