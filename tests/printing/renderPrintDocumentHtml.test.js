import { getPageLayout } from '../../src/utils/printing/pageLayout';
import { renderPrintDocumentHtml } from '../../src/utils/printing/renderPrintDocumentHtml';

const USER_TEXT = 'Żółć & "Gęś" <Łódź>';
const ESCAPED_TEXT = 'Żółć &amp; &quot;Gęś&quot; &lt;Łódź&gt;';
const FIELD = { label: USER_TEXT, value: USER_TEXT, isEmphasized: false };
const LABEL_SIZE = { widthMm: 62, heightMm: 29 };

const BLOCKS = [
  { kind: 'parties', parties: [{ title: USER_TEXT, name: USER_TEXT, lines: [USER_TEXT] }] },
  {
    kind: 'table',
    title: USER_TEXT,
    columns: [{ title: USER_TEXT, type: 'text' }],
    rows: [{ cells: [USER_TEXT], style: 'normal' }],
  },
  { kind: 'fields', title: USER_TEXT, fields: [FIELD] },
  { kind: 'totals', fields: [FIELD] },
  { kind: 'text', title: USER_TEXT, text: USER_TEXT, isSmall: false },
  { kind: 'checklist', items: [{ label: USER_TEXT, value: USER_TEXT, isChecked: true }] },
  { kind: 'photos', photos: [{ jpegBase64: USER_TEXT, caption: USER_TEXT }] },
  {
    kind: 'signatures',
    signatures: [
      { caption: USER_TEXT, path: null, typedName: USER_TEXT },
      { caption: USER_TEXT, path: USER_TEXT, typedName: null },
    ],
  },
  { kind: 'qrCode', size: 29, path: USER_TEXT, heading: USER_TEXT, lines: [USER_TEXT] },
];

function renderDocument(fields) {
  return renderPrintDocumentHtml({
    title: 'Faktura',
    subtitle: 'FV/1/2027',
    fileStem: 'FV-1-2027',
    headerFields: [],
    blocks: [],
    footer: '',
    watermark: null,
    labelSize: null,
    ...fields,
  });
}

const countOccurrences = (text, substring) => text.split(substring).length - 1;

describe('renderPrintDocumentHtml', () => {
  test.each(BLOCKS)('prints every text of a $kind block, escaped', (block) => {
    const expectedCount = countOccurrences(JSON.stringify(block), '<Łódź>');

    const html = renderDocument({ blocks: [block] });

    expect(countOccurrences(html, ESCAPED_TEXT)).toBe(expectedCount);
    expect(html).not.toContain('<Łódź>');
  });

  test('prints the header and the watermark, escaped', () => {
    const html = renderDocument({
      title: USER_TEXT,
      subtitle: USER_TEXT,
      headerFields: [FIELD],
      watermark: USER_TEXT,
    });

    expect(countOccurrences(html, ESCAPED_TEXT)).toBe(5);
  });

  test('keeps the footer inside its CSS string', () => {
    expect(renderDocument({ footer: '"</ż' })).toContain('content: "\\22\\3c\\2f\\17c";');
  });

  test('prints nothing for a null value', () => {
    const signatures = [{ caption: 'Podpis klienta', path: null, typedName: null }];

    const html = renderDocument({ blocks: [{ kind: 'signatures', signatures }] });

    expect(html).not.toMatch(/null|undefined/);
  });

  test('leaves the header and page numbers off a label', () => {
    expect(renderDocument({ labelSize: LABEL_SIZE })).not.toMatch(/<header>|counter\(page\)/);
  });

  test('refuses a block that it cannot print', () => {
    expect(() => renderDocument({ blocks: [{ kind: 'chart' }] })).toThrow('chart');
  });
});

describe('getPageLayout', () => {
  test.each([
    [null, { width: 595, height: 842 }],
    [LABEL_SIZE, { width: 176, height: 82 }],
  ])('converts label size %j to points', (labelSize, expectedSize) => {
    expect(getPageLayout({ labelSize })).toMatchObject(expectedSize);
  });
});
