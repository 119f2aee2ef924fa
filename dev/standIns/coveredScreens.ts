/**
 * Hides a covered stack screen without collapsing it, as on a phone. In a browser React Navigation uses
 * `display: none`, so FlashList measures every row as 0 high, mounts all of them and loses its scroll position.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }';
  document.head.append(style);
}
