import { createContext, use } from "react";
import { PreviewCache } from "../common/previews/PreviewCache";
import { FileIntake } from "../features/intake/services/FileIntake";
import { EngineClient } from "../services/engine/EngineClient";
import type { Services } from "../services/Services";

/** The device services, and the long-lived objects built on them. */
export interface AppServices extends Services {
  engine: EngineClient;
  intake: FileIntake;
  previews: PreviewCache;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function createAppServices(services: Services): AppServices {
  const engine = new EngineClient(services);
  return {
    ...services,
    engine,
    intake: new FileIntake(services.files, engine),
    previews: new PreviewCache(services.files.deleteEntry),
  };
}

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services)
    throw new Error("useServices was called outside ServicesContext");
  return services;
}
