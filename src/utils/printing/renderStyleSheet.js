import tokens from '../../themes/tokens.json';
import { getPageLayout } from './pageLayout';

// Paper is white, so printouts use the light palette in both themes.
const colors = tokens.light;
const FONT_FAMILY = "-apple-system, Roboto, 'DejaVu Sans Condensed', sans-serif";

const CONTENT_RULES = `
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 9pt/1.35 ${FONT_FAMILY}; color: ${colors.text}; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
p, td, dd { white-space: pre-line; }
h1 { font-size: 18pt; color: ${colors.primary}; }
h2 { font-size: 9pt; color: ${colors.primary}; margin-bottom: 4pt; break-after: avoid; }
section { margin-top: 14pt; }
dt, .muted, .caption { color: ${colors.textSecondary}; }
dl > div { display: flex; padding: 1pt 0; }
dd { flex: 1; }
svg { display: block; fill: none; stroke: black; }
.caption { font-size: 7.5pt; }
.name { font-size: 10pt; font-weight: bold; }
.emphasized dd { font-weight: bold; }

header { display: flex; justify-content: space-between; padding-bottom: 8pt; }
header p { font-size: 12pt; font-weight: bold; }
header dl { flex: 0 0 45%; text-align: right; }
header dt { flex: 0 0 55%; }
header dd { font-weight: bold; }
hr { height: 2pt; border: 0; border-left: 48pt solid ${colors.accent}; background: ${colors.primary}; }

.parties { display: flex; break-inside: avoid; }
.parties > div { flex: 1; padding-right: 18pt; }
.fields dt { flex: 0 0 120pt; max-width: 50%; padding-right: 6pt; }

table { width: 100%; border-collapse: collapse; font-size: 8pt; }
tr { break-inside: avoid; }
th, td { padding: 4pt; text-align: left; }
th { font-size: 7pt; color: ${colors.onPrimary}; background: ${colors.primary}; overflow-wrap: normal; }
td { vertical-align: top; border-bottom: 0.5pt solid ${colors.border}; }
th.text { min-width: 80pt; }
th.code, th.number { width: 1pt; }
td.code p { width: max-content; max-width: 72pt; }
.number { text-align: right; }
td.number p, .totals dd { white-space: nowrap; font-variant-numeric: tabular-nums; }
tr.total { font-weight: bold; background: ${colors.surfaceVariant}; }
.compact { text-align: right; }
.compact table { width: auto; margin-left: auto; break-inside: avoid; }
.sparse th:not(.text) { width: 65pt; }

.totals { width: 260pt; margin-left: auto; break-inside: avoid; }
.totals > div { padding: 3pt 4pt; }
.totals dt { color: inherit; }
.totals dd { flex: 1 0 auto; padding-left: 8pt; text-align: right; }
.totals .emphasized { padding: 6pt 4pt; font-size: 11pt; font-weight: bold; color: ${colors.onPrimary}; background: ${colors.primary}; }

.checklist-item { display: flex; padding: 3pt 0; border-bottom: 0.5pt solid ${colors.border}; break-inside: avoid; }
.checklist-item svg { flex: 0 0 10pt; height: 12pt; margin-right: 8pt; stroke: ${colors.primary}; }
.checklist-item p { flex: 1; }
.checklist-item .value { font-weight: bold; text-align: right; }

figure { display: inline-block; width: 33.3%; padding: 0 6pt 6pt 0; vertical-align: top; break-inside: avoid; }
figure img { display: block; max-width: 100%; max-height: 125pt; margin-bottom: 2pt; }

.signatures { display: flex; text-align: center; break-inside: avoid; }
.signatures > div { width: 40%; }
.signatures > div:last-child { margin-left: auto; }
.signature { display: flex; align-items: flex-end; justify-content: center; min-height: 62pt; margin-bottom: 3pt; font-size: 13pt; border-bottom: 0.5pt solid ${colors.textSecondary}; }
.signature svg { width: 120pt; height: 60pt; stroke-width: 5; stroke-linecap: round; stroke-linejoin: round; }

.qr-code { display: flex; align-items: center; font-size: 8pt; break-inside: avoid; }
.qr-code svg { flex: none; width: 32mm; max-width: 42%; shape-rendering: crispEdges; }
.qr-code > div { min-width: 0; }

.watermark { position: fixed; top: 50%; left: 50%; transform: translate(-50%, -50%) rotate(-30deg); font-weight: bold; line-height: 1; white-space: nowrap; color: ${colors.primary}; opacity: 0.1; }
`;

/** Quotes `text` for CSS. Every character is an escape, so none can end the string or the element. */
function quoteCssString(text) {
  const escapes = Array.from(text, (character) => `\\${character.codePointAt(0).toString(16)}`);
  return `"${escapes.join('')}"`;
}

/** Engines without page margin boxes, such as WebKit, ignore these rules. */
function renderFooterRules(footer) {
  const textStyle = `font: 7.5pt ${FONT_FAMILY}; color: ${colors.textSecondary};`;
  return `@page {
  @bottom-left { content: ${quoteCssString(footer)}; ${textStyle} }
  @bottom-right { content: "Strona " counter(page) " z " counter(pages); width: 80pt; ${textStyle} }
}`;
}

function renderLabelRules(contentHeight) {
  return `main { max-height: ${contentHeight}pt; overflow: hidden; }
section { margin-top: 0; }
section p { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }`;
}

export function renderStyleSheet(printDocument) {
  const { width, height, margins } = getPageLayout(printDocument);
  const margin = `${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt`;
  return [
    `@page { size: ${width}pt ${height}pt; margin: ${margin}; }`,
    CONTENT_RULES,
    `.watermark { font-size: ${Math.min(width, height) / 4}pt; }`,
    printDocument.labelSize
      ? renderLabelRules(height - margins.top - margins.bottom)
      : renderFooterRules(printDocument.footer),
  ].join('\n');
}
