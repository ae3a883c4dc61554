/** What either map view is given. */
export type SceneViewProps = object;
