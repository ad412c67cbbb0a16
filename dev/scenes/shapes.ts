/** SVG fragments for road scenes on an 800 x 600 canvas. Each object stands on its own origin. */

export const HORIZON_Y = 250;

/** Puts an object on the ground at (x, y), smaller towards the horizon. */
export function positionShape(shape: string, x: number, y: number, tiltDegrees = 0): string {
  const scale = (y - HORIZON_Y) / 250;
  return `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${tiltDegrees})">${shape}</g>`;
}

export function drawRoad(skyColour: string): string {
  const towers = Array.from({ length: 22 }, (_, index) => {
    const height = 35 + ((index * 53) % 130);
    const colour = ["#7C8BA1", "#93A1B5", "#64748B"][index % 3];
    return `<rect x="${index * 37}" y="${HORIZON_Y - height}" width="39" height="${height}" fill="${colour}"/>`;
  });
  const laneMarks = [200, 600].flatMap((bottomX) =>
    [0.06, 0.13, 0.24, 0.42, 0.72].map((depth) => {
      const locate = (fraction: number, side: number): string =>
        `${400 + (bottomX - 400 + side * 7) * fraction},${HORIZON_Y + 350 * fraction}`;
      const corners = [
        locate(depth, -1),
        locate(depth, 1),
        locate(depth * 1.35, 1),
        locate(depth * 1.35, -1),
      ];
      return `<polygon points="${corners.join(" ")}" fill="#F1F5F9"/>`;
    }),
  );
  return `
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${skyColour}"/><stop offset="1" stop-color="#EEF2F6"/></linearGradient>
    <linearGradient id="asphalt" x2="0" y2="1"><stop stop-color="#7A828E"/><stop offset="1" stop-color="#3B424D"/></linearGradient>
    <rect width="800" height="${HORIZON_Y}" fill="url(#sky)"/>${towers.join("")}
    <rect y="${HORIZON_Y}" width="800" height="350" fill="#86A06F"/>
    <path d="M385 250h30L1100 560v40H-300v-40z" fill="#C3C8CF"/>
    <path d="M392 250h16L1060 600H-260z" fill="url(#asphalt)"/>
    <path d="M394 250L-220 600h16z" fill="#FACC15"/><path d="M406 250L1020 600h-16z" fill="#F1F5F9"/>
    ${laneMarks.join("")}`;
}

const WHEELS = `<ellipse rx="105" ry="11" opacity=".3"/>
  <rect x="-82" y="-32" width="30" height="34" rx="7" fill="#111827"/><rect x="52" y="-32" width="30" height="34" rx="7" fill="#111827"/>`;

function drawRearLights(colour: string): string {
  return `<rect x="-84" y="-72" width="32" height="14" rx="5" fill="${colour}"/><rect x="52" y="-72" width="32" height="14" rx="5" fill="${colour}"/>
    <rect x="-90" y="-38" width="180" height="18" rx="8" fill="#1F2937"/><rect x="-21" y="-60" width="42" height="15" rx="2" fill="#F8FAFC"/>`;
}

export function drawCar(colour: string, lightColour = "#F87171"): string {
  return `${WHEELS}<path d="M-90-28v-46q0-13 12-17l17-42q4-9 14-9h94q10 0 14 9l17 42q12 4 12 17v46z" fill="${colour}"/>
    <path d="M-64-94l13-34h102l13 34z" fill="#1E293B"/><path d="M-20-94l22-34h18l-22 34z" fill="#FFFFFF" opacity=".14"/>
    ${drawRearLights(lightColour)}`;
}

export function drawTruck(colour: string): string {
  return `${WHEELS}<rect x="-92" y="-215" width="184" height="190" rx="10" fill="${colour}"/>
    <rect x="-32" y="-229" width="64" height="14" rx="6" fill="#F59E0B"/>
    <rect x="-70" y="-195" width="140" height="100" rx="6" fill="#111827"/>
    <path d="M42-145h-84m30-28l-30 28l30 28" fill="none" stroke="#FDE047" stroke-width="11" stroke-linecap="round" stroke-linejoin="round"/>
    ${drawRearLights("#EF4444")}`;
}

export const CONE = `<ellipse rx="26" ry="5" opacity=".3"/><path d="M-17-5l13-57h8l13 57z" fill="#F97316"/>
  <path d="M-12.5-25l3.5-15h18l3.5 15z" fill="#FFFFFF"/><rect x="-23" y="-7" width="46" height="7" rx="2" fill="#C2410C"/>`;

export const BARRIER = `<path d="M-95 0v-105M95 0v-105" stroke="#D1D5DB" stroke-width="9"/>
  <path d="M-115-88h230M-115-46h230" stroke="#FFFFFF" stroke-width="26"/>
  <path d="M-115-88h230M-115-46h230" stroke="#DC2626" stroke-width="26" stroke-dasharray="33"/>
  <circle cx="-95" cy="-114" r="10" fill="#FBBF24"/><circle cx="95" cy="-114" r="10" fill="#FBBF24"/>`;

export const UNLIT_SIGNAL = `<path d="M0 0v-400h-260" fill="none" stroke="#374151" stroke-width="13" stroke-linejoin="round"/>
  <rect x="-290" y="-425" width="68" height="170" rx="12" fill="#EAB308"/><rect x="-283" y="-418" width="54" height="156" rx="9" fill="#111827"/>
  <circle cx="-256" cy="-390" r="19" fill="#452326"/><circle cx="-256" cy="-340" r="19" fill="#4A3F1E"/><circle cx="-256" cy="-290" r="19" fill="#1D3B2E"/>`;

export const CRATE = `<ellipse rx="62" ry="8" opacity=".3"/><rect x="-48" y="-62" width="96" height="62" fill="#C08A4B"/>
  <path d="M-44-58h88v54h-88zl88 54" fill="none" stroke="#8A5A2B" stroke-width="8"/>`;

export const FLOOD_WATER = `<path d="M110 392q150-24 300-8t290 4L1060 600H-260z" fill="#5B8DB0" opacity=".88"/>
  <path d="M190 440q30-9 60 0t60 0M470 470q35-10 70 0t70 0M90 530q45-12 90 0t90 0M420 560q45-12 90 0t90 0" fill="none" stroke="#DBEAFE" stroke-width="4" stroke-linecap="round"/>`;
