export interface Device {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export const STANDARD_DEVICE: Device = {
  viewport: { width: 390, height: 844 },
  insets: { top: 44, bottom: 24 },
};

export const SMALL_DEVICE: Device = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

const SIGNAL_AND_BATTERY_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="50" height="12" fill="#fff">
  <path d="M1.5 10.5v-2m4.5 2v-4m4.5 4v-6.5m4.5 6.5v-9" stroke="#fff" stroke-width="3" stroke-linecap="round"/>
  <rect x="24.5" y=".5" width="22" height="11" rx="3.5" fill="none" stroke="#fff" opacity=".5"/>
  <rect x="26" y="2" width="16" height="8" rx="2"/><rect x="48" y="4" width="1.5" height="4" rx=".75" opacity=".5"/>
</svg>`;

/** Draws a status bar and a home indicator, so that content outside the safe area shows as an overlap. */
export function buildSystemBarsCss({ insets }: Device, clockTime: string): string {
  return `
    html::before {
      content: "${clockTime}";
      position: fixed; inset: 0 0 auto; z-index: 20000; padding-left: 28px;
      font: 600 15px/${insets.top}px -apple-system, Inter, system-ui, sans-serif; color: #fff;
      background: url("data:image/svg+xml,${encodeURIComponent(SIGNAL_AND_BATTERY_SVG)}") right 24px center no-repeat;
    }
    html::after {
      content: ${insets.bottom > 0 ? '""' : "none"};
      position: fixed; inset: auto 33% 7px; z-index: 20000; height: 5px;
      border-radius: 3px; background: #6B7280;
    }`;
}
