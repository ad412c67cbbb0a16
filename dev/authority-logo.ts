/** The fictional authority's logo: a suspension bridge over the lake. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96" aria-hidden="true">
  <rect width="96" height="96" rx="20" fill="#FFFFFF"/>
  <g fill="none" stroke="#0F2A5C" stroke-linecap="round" stroke-linejoin="round">
    <path d="M14 54h68M32 21v41M64 21v41" stroke-width="5"/>
    <path d="M14 46q13-7 18-21q16 32 32 0q5 14 18 21" stroke-width="3.5"/>
    <path d="M40 38v16M48 42v12M56 38v16" stroke-width="2"/>
  </g>
  <path d="M16 73q8-7 16 0t16 0t16 0t16 0" fill="none" stroke="#0EA5E9" stroke-width="5" stroke-linecap="round"/>
</svg>`;
