/** Makes the browser size text as a phone does. */

/** Applies a phone's font size setting, which leaves icons at their size, to each page load. */
export function scaleText(context, percent) {
  const css = `
    body { text-size-adjust: ${percent}%; }
    [style*='MaterialDesignIcons'] { text-size-adjust: 100%; }`;
  return context.addInitScript((content) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(content);
    document.adoptedStyleSheets = [styleSheet];
  }, css);
}

/** Does the work of `adjustsFontSizeToFit`, which React Native for Web ignores. */
export function shrinkFittedText(page) {
  return page.getByTestId('fitted-text').evaluateAll((elements) => {
    // `scrollWidth` is rounded, and a fraction of a pixel already shows the ellipsis.
    function hasOverflow(element) {
      const range = document.createRange();
      range.selectNodeContents(element);
      return range.getBoundingClientRect().width > element.getBoundingClientRect().width;
    }
    for (let zoom = 0.95; zoom >= 0.5; zoom -= 0.05) {
      for (const element of elements.filter(hasOverflow)) element.style.zoom = zoom;
    }
  });
}
