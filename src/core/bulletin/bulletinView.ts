/** What the view of the official bulletin page is given. It keeps nothing between two mounts. */
export interface BulletinViewProps {
  url: string;
  /** The page stopped loading. `onFailed` may still follow. */
  onLoaded(): void;
  onFailed(): void;
  /** The user followed a link that belongs outside the app. */
  onLeave(url: string): void;
}
