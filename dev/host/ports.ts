/** The content server listens beside the bundler, so an app finds it from where it was loaded. */
export const serverPortBeside = (appPort: number): number => appPort + 1;

export function serverBeside(appAddress: string): string {
  const { hostname, port } = new URL(appAddress);
  return `http://${hostname}:${serverPortBeside(Number(port))}`;
}
