const COVERED_SCREEN = '[aria-hidden="true"][style*="display: none"]';

/**
 * Hides a covered stack screen without collapsing it, as on a phone. In a browser React Navigation uses
 * `display: none`, so FlashList measures every row as 0 high, mounts all of them and loses its scroll position.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `${COVERED_SCREEN} { display: flex !important; visibility: hidden }
    ${COVERED_SCREEN} * { visibility: hidden !important }`;
  document.head.append(style);
}
