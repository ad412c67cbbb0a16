import { registerRootComponent } from "expo";
import { createElement } from "react";

import { createNativeAdapters } from "./src/adapters/native";
import { App } from "./src/app";

const adapters = createNativeAdapters(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { adapters }));
