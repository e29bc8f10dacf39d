/* The colours are those of the app's theme. */
:root {
  --background: #f3f4f6;
  --surface: #ffffff;
  --surface-variant: #e6edf5;
  --border: #e1e4e9;
  --text: #111827;
  --text-secondary: #4b5563;
  --primary: #003f75;
  --on-primary: #ffffff;
  --accent: #efb810;
  --header: #003f75;
  --on-header: #ffffff;
  --on-header-secondary: #cadcee;
  --blue: #1d4ed8;
  --blue-container: #dbeafe;
  --teal: #05636e;
  --teal-container: #ccfbf1;
  --amber: #92400e;
  --amber-container: #fef3c7;
  --green: #1b5e20;
  --green-container: #dcfce7;
  --gray: #374151;
  --gray-container: #e5e7eb;
  --red: #b3050c;
  --red-container: #fee2e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --surface: #1f1f1f;
    --surface-variant: #25303d;
    --border: #33373e;
    --text: #f9fafb;
    --text-secondary: #a8b0bc;
    --primary: #7db4e8;
    --on-primary: #00243f;
    --accent: #efb810;
    --header: #0b2540;
    --on-header: #ffffff;
    --on-header-secondary: #b4c8dd;
    --blue: #9cc3ff;
    --blue-container: #16294d;
    --teal: #6ee0d2;
    --teal-container: #0c3536;
    --amber: #fcd06b;
    --amber-container: #3d2c08;
    --green: #8fe3a6;
    --green-container: #12351d;
    --gray: #c7ccd4;
    --gray-container: #33373e;
    --red: #ffa8a8;
    --red-container: #481516;
  }
}

* { box-sizing: border-box; margin: 0; padding: 0; }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }

body {
  background: var(--background);
  color: var(--text);
  font: 0.9375rem/1.45 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header { background: var(--header); border-bottom: 3px solid var(--accent); color: var(--on-header-secondary); padding: 8px 0; }
h1 { color: var(--on-header); font-size: 1.5rem; }
h2 { font-size: 1.0625rem; margin-bottom: 4px; }
main { display: grid; gap: 12px; }
section { background: var(--surface); border: 1px solid var(--border); border-radius: 12px; padding: 16px; }
small, strong { display: block; }
footer { align-items: center; color: var(--text-secondary); display: flex; font-weight: 600; gap: 8px; justify-content: center; padding: 8px 0 32px; }

.column { margin: 0 auto; max-width: 560px; padding: 16px; }
.secondary { color: var(--text-secondary); }
.headline { align-items: center; display: flex; gap: 12px; }
.headline h2 { color: var(--tone); font-size: 1.25rem; line-height: 1.3; margin: 0; }
.headline svg { background: var(--tone-container); border-radius: 14px; flex: none; height: 48px; padding: 11px; width: 48px; }
.headline path { fill: none; stroke: var(--tone); stroke-linecap: round; stroke-linejoin: round; stroke-width: 2; }
.notice { background: var(--tone-container); border-radius: 12px; color: var(--tone); padding: 12px 16px; }
section .notice, details p { margin-top: 12px; }

.steps { color: var(--text-secondary); display: flex; font-size: 0.75rem; gap: 4px; list-style: none; margin-top: 16px; }
.steps li { flex: auto; overflow-wrap: normal; }
.steps li::before { background: var(--border); border-radius: 999px; content: ""; display: block; height: 6px; margin-bottom: 8px; }
.steps .reached::before { background: var(--tone); }
.steps [aria-current] { color: var(--tone); font-weight: 700; }

dl { border-top: 1px solid var(--border); display: grid; gap: 8px; margin-top: 12px; padding-top: 12px; }
dl div { align-items: baseline; display: flex; gap: 16px; justify-content: space-between; }
dt { color: var(--text-secondary); }
dd { font-variant-numeric: tabular-nums; font-weight: 500; white-space: nowrap; }
.lines dt { color: var(--text); }
.total dt { color: var(--text); font-weight: 700; }
.total dd { font-size: 1.25rem; font-weight: 700; }

.button {
  align-items: center;
  background: var(--tone-container, var(--surface-variant));
  border: 0;
  border-radius: 12px;
  color: var(--tone, var(--primary));
  cursor: pointer;
  display: flex;
  font: inherit;
  font-weight: 600;
  justify-content: center;
  margin-top: 12px;
  min-height: 48px;
  padding: 8px 16px;
  text-align: center;
  text-decoration: none;
  width: 100%;
}
.button:active { opacity: 0.8; }
.button::-webkit-details-marker { display: none; }

.primary { --tone: var(--on-primary); --tone-container: var(--primary); }
.blue { --tone: var(--blue); --tone-container: var(--blue-container); }
.teal { --tone: var(--teal); --tone-container: var(--teal-container); }
.amber { --tone: var(--amber); --tone-container: var(--amber-container); }
.green { --tone: var(--green); --tone-container: var(--green-container); }
.gray { --tone: var(--gray); --tone-container: var(--gray-container); }
.red { --tone: var(--red); --tone-container: var(--red-container); }
