import escape from 'lodash/escape';

// A table with few columns has room to widen the narrow ones.
const MAX_SPARSE_COLUMN_COUNT = 6;
const SIGNATURE_VIEW_BOX = '0 0 600 300';
const CHECKBOX_VIEW_BOX = '0 0 12 12';
const CHECKBOX_PATH = 'M1 1H11V11H1Z';
const CHECK_MARK_PATH = 'M3 6L5 8.5L9 3.5';

const renderEach = (items, renderItem) => items.map(renderItem).join('');

/** Returns an element that holds the escaped `text`, or nothing if `text` is empty. */
export function renderText(tagName, text, className = '') {
  return text ? `<${tagName} class="${className}">${escape(text)}</${tagName}>` : '';
}

export function renderFields(fields, className = '') {
  const renderField = ({ label, value, isEmphasized }) =>
    `<div class="${isEmphasized ? 'emphasized' : ''}">` +
    `<dt>${escape(label)}</dt><dd>${escape(value)}</dd></div>`;
  return `<dl class="${className}">${renderEach(fields, renderField)}</dl>`;
}

function renderPath(path, viewBox) {
  return `<svg viewBox="${escape(viewBox)}"><path d="${escape(path)}"/></svg>`;
}

function renderNamedLines(name, lines) {
  return renderText('p', name, 'name') + renderEach(lines, (line) => renderText('p', line));
}

function renderParty({ title, name, lines }) {
  return `<div>${renderText('h2', title)}${renderNamedLines(name, lines)}</div>`;
}

function renderTable({ columns, rows }) {
  const renderTitle = ({ title, type }) => `<th class="${escape(type)}">${escape(title)}</th>`;
  const renderCell = (text, index) =>
    `<td class="${escape(columns[index].type)}">${renderText('p', text)}</td>`;
  const renderRow = ({ cells, style }) =>
    `<tr class="${escape(style)}">${renderEach(cells, renderCell)}</tr>`;
  return (
    `<table class="${columns.length <= MAX_SPARSE_COLUMN_COUNT ? 'sparse' : ''}">` +
    `<thead><tr>${renderEach(columns, renderTitle)}</tr></thead>` +
    `<tbody>${renderEach(rows, renderRow)}</tbody></table>`
  );
}

function renderChecklistItem({ label, isChecked, value }) {
  const path = isChecked ? CHECKBOX_PATH + CHECK_MARK_PATH : CHECKBOX_PATH;
  const texts = renderText('p', label) + renderText('p', value, 'value');
  return `<div class="checklist-item">${renderPath(path, CHECKBOX_VIEW_BOX)}${texts}</div>`;
}

function renderPhoto({ jpegBase64, caption }) {
  const image = `<img alt="" src="data:image/jpeg;base64,${escape(jpegBase64)}">`;
  return `<figure>${image}${renderText('figcaption', caption, 'caption')}</figure>`;
}

function renderSignature({ caption, path, typedName }) {
  // A line of no length after each M makes a stroke of one point show as a dot.
  const content = path
    ? renderPath(path.replace(/M(\d+ \d+)/g, 'M$1L$1'), SIGNATURE_VIEW_BOX)
    : escape(typedName);
  return `<div><div class="signature">${content}</div>${renderText('p', caption, 'caption')}</div>`;
}

function renderQrCode({ size, path, heading, lines }) {
  const qrCode = renderPath(path, `0 0 ${size} ${size}`);
  return `<div class="qr-code">${qrCode}<div>${renderNamedLines(heading, lines)}</div></div>`;
}

const CONTENT_RENDERERS = {
  parties: ({ parties }) => `<div class="parties">${renderEach(parties, renderParty)}</div>`,
  table: renderTable,
  fields: ({ fields }) => renderFields(fields, 'fields'),
  totals: ({ fields }) => renderFields(fields, 'totals'),
  text: ({ text, isSmall }) => renderText('p', text, isSmall ? 'caption' : ''),
  checklist: ({ items }) => renderEach(items, renderChecklistItem),
  photos: ({ photos }) => renderEach(photos, renderPhoto),
  signatures: ({ signatures }) =>
    `<div class="signatures">${renderEach(signatures, renderSignature)}</div>`,
  qrCode: renderQrCode,
};

export function renderBlock(block) {
  const renderContent = CONTENT_RENDERERS[block.kind];
  if (!renderContent) {
    throw new Error(`Unsupported print block kind: ${block.kind}`);
  }
  const isCompact = block.kind === 'table' && block.columns.every(({ type }) => type !== 'text');
  const content = renderText('h2', block.title) + renderContent(block);
  return `<section class="${isCompact ? 'compact' : ''}">${content}</section>`;
}
