/** What the view of the official bulletin page is given. */
export interface BulletinViewProps {
  url: string;
}
