export const APP_NAME = "Gantry";
export const APP_TAGLINE =
  "Live traffic, events and logbooks from the control room, wherever you are.";
