import type { BulletinViewProps } from '@core/bulletin/bulletinView';
import type { SceneViewProps } from '@core/map/scene/sceneView';
import type { Services } from '@core/services/services';
import { createContext, use, type ComponentType } from 'react';

/** The services, with the native views that the pure core cannot name. */
export interface AppServices extends Services {
  views: {
    /** Null in a build without a Google key. */
    GoogleMap: ComponentType<SceneViewProps> | null;
    OfflineMap: ComponentType<SceneViewProps>;
    Bulletin: ComponentType<BulletinViewProps>;
  };
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app was rendered without its services.');
  return services;
}

/**
 * Declares something of which a running app has exactly one, such as a store or the database.
 * It is built at first use and lives as long as the services do, so no state is global.
 */
export function oncePerApp<Part>(build: (services: Services) => Part) {
  const built = new WeakMap<Services, Part>();
  return (services: Services): Part => {
    if (!built.has(services)) built.set(services, build(services));
    return built.get(services)!;
  };
}
