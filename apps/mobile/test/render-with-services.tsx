import { render, renderHook } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";

import type { Me } from "../src/api/types";
import { ServicesProvider } from "../src/components/services-provider";
import { buildUser } from "./factories";
import { advanceTime, createTestDevice, startServices, type TestDevice } from "./test-device";

export interface RenderOptions {
  device?: TestDevice;
  /** Who is signed in. Null signs nobody in, so only a stored session is restored. */
  user?: Me | null;
}

async function prepareServices({ device = createTestDevice(), user = buildUser() }: RenderOptions) {
  const services = await startServices(device, { user });
  function Wrapper({ children }: { children: ReactNode }): ReactElement {
    return <ServicesProvider services={services}>{children}</ServicesProvider>;
  }
  return { device, services, Wrapper };
}

export async function renderWithServices(element: ReactElement, options: RenderOptions = {}) {
  const { device, services, Wrapper } = await prepareServices(options);
  const { rerender, unmount } = render(element, { wrapper: Wrapper });
  await advanceTime();
  return { device, services, rerender, unmount };
}

export async function renderHookWithServices<TResult, TProps>(
  useHook: (props: TProps) => TResult,
  options: RenderOptions & { initialProps?: TProps } = {},
) {
  const { device, services, Wrapper } = await prepareServices(options);
  const view = renderHook(useHook, { wrapper: Wrapper, initialProps: options.initialProps });
  await advanceTime();
  return { ...view, device, services };
}

/** The ids in the result of a list hook, in order. */
export function listIds({ items }: { items: { id: string }[] }): string[] {
  return items.map(({ id }) => id);
}
