const POINTS_PER_MM = 72 / 25.4;
const A4_SIZE = { widthMm: 210, heightMm: 297 };
const PAGE_MARGIN_MM = 15;
const FOOTER_HEIGHT_MM = 4;
const LABEL_MARGIN_MM = 2;

const convertToPoints = (millimetres) => Math.round(millimetres * POINTS_PER_MM);

/**
 * Returns the page size and margins in points, as expo-print takes them. It defaults to US Letter,
 * and iOS ignores CSS page margins, so pass these options together with the HTML.
 */
export function getPageLayout({ labelSize }) {
  const { widthMm, heightMm } = labelSize ?? A4_SIZE;
  const margin = convertToPoints(labelSize ? LABEL_MARGIN_MM : PAGE_MARGIN_MM);
  const footerHeight = labelSize ? 0 : convertToPoints(FOOTER_HEIGHT_MM);
  return {
    width: convertToPoints(widthMm),
    height: convertToPoints(heightMm),
    margins: { top: margin, right: margin, bottom: margin + footerHeight, left: margin },
  };
}
