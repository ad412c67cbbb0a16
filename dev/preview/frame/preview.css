/* The installed font that is closest to a phone's. Icons name their own font in an inline style. */
body,
:root :is(div, span, h1, h2, h3, button, input, textarea) {
  font-family: -apple-system, BlinkMacSystemFont, Inter, Roboto, system-ui, sans-serif;
}

/* Phones draw neither permanent scroll bars nor focus rings around text fields. */
body * {
  scrollbar-width: none;
}

body :is(input[type="text"], input:not([type]), textarea) {
  outline: none;
}

.phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: hidden;
}

.frame-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #dfe3e8;
}

.frame-page iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #030712;
  border-radius: 36px;
  background: #111827;
  box-shadow: 0 24px 60px rgb(17 24 39 / 30%);
}

.device-panel {
  display: grid;
  gap: 12px;
  width: 210px;
  padding: 20px;
  border-radius: 12px;
  background: white;
  color: #111827;
  font-size: 14px;
}

.device-panel h1 {
  margin: 0;
  font-size: 16px;
}

.device-panel p {
  margin: 0;
  color: #4b5563;
  font-size: 13px;
}

.device-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.device-panel input[type="number"] {
  width: 90px;
}

.date-picker {
  box-sizing: border-box;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#f3f4f6, #374151);
  font-size: 15px;
}

.dialog-backdrop {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 45%);
}

.dialog {
  width: 272px;
  overflow: hidden;
  border-radius: 16px;
  background: light-dark(#f9fafb, #1f2937);
  color: light-dark(#111827, #f9fafb);
  text-align: center;
  overflow-wrap: anywhere;
}

.dialog h2 {
  margin: 20px 16px 6px;
  font-size: 17px;
}

.dialog p {
  margin: 0 16px 18px;
  font-size: 13px;
  line-height: 1.4;
}

.dialog-buttons {
  display: flex;
  gap: 1px;
  padding-top: 1px;
  background: light-dark(#d1d5db, #374151);
}

.dialog-buttons button {
  flex: 1;
  min-height: 46px;
  border: 0;
  outline: none;
  background: light-dark(#f9fafb, #1f2937);
  color: light-dark(#1d4ed8, #60a5fa);
  font: inherit;
  font-size: 16px;
}

.dialog-buttons button:focus-visible {
  text-decoration: underline;
}

.dialog-buttons .primary {
  font-weight: 600;
}

.dialog-buttons .destructive {
  color: light-dark(#b91c1c, #fca5a5);
  font-weight: 600;
}
